import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SentenceCard } from '@/app/word-game/SentenceCard';
import { Badge, Card, EmptyState, List, Row, Text } from '@/components/ui';
import type { ImportPlan } from '@/domain/sentences/import/planImport';
import type { BadRow } from '@/domain/sentences/import/types';
import type { SentenceForm } from '@/domain/sentences/sentenceForm';

import { BadRowCard } from './BadRowCard';

const TOTALS = [
  { part: 'added', tone: 'right', icon: 'add-circle' },
  { part: 'updated', tone: 'accent', icon: 'create' },
  { part: 'unchanged', tone: 'muted', icon: 'checkmark-circle' },
  { part: 'badRows', tone: 'wrong', icon: 'alert-circle' },
] as const;

type Change = { kind: 'added' | 'updated'; sentence: SentenceForm };
type Entry = { kind: 'bad'; row: BadRow } | Change;

/** What needs the teacher's eye comes first. */
function entriesOf({ badRows, updated, added }: ImportPlan): (Entry & { id: string })[] {
  return [
    ...badRows.map((row): Entry => ({ kind: 'bad', row })),
    ...updated.map((sentence): Entry => ({ kind: 'updated', sentence })),
    ...added.map((sentence): Entry => ({ kind: 'added', sentence })),
  ].map((entry, index) => ({ ...entry, id: String(index) }));
}

export function ImportPreview({ plan }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation();
  const entries = useMemo(() => entriesOf(plan), [plan]);
  return (
    <List
      items={entries}
      getItemType={({ kind }) => kind}
      header={<Totals plan={plan} />}
      renderRow={(entry) =>
        entry.kind === 'bad' ? <BadRowCard row={entry.row} /> : <ChangeCard {...entry} />
      }
      empty={<EmptyState icon="checkmark-done" title={t('sentenceImport.upToDate')} />}
    />
  );
}

function Totals({ plan }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <Text role="heading" variant="subheading">
        {t('sentenceImport.preview')}
      </Text>
      <Row gap="xs" wrap>
        {TOTALS.filter(({ part }) => plan[part].length > 0).map(({ part, ...look }) => (
          <Badge
            key={part}
            {...look}
            label={t(`sentenceImport.totals.${part}`, { rows: plan[part].length })}
          />
        ))}
      </Row>
      {plan.badRows.length > 0 && (
        <Text variant="caption" tone="muted">
          {t('sentenceImport.badRowsHint')}
        </Text>
      )}
      {plan.ignoredColumns.length > 0 && (
        <Text variant="caption" tone="reward">
          {t('sentenceImport.ignoredColumns', { columns: plan.ignoredColumns.join(', ') })}
        </Text>
      )}
    </Card>
  );
}

function ChangeCard({ kind, sentence }: Change): ReactElement {
  const { t } = useTranslation();
  return (
    <SentenceCard sentence={sentence}>
      <Badge
        tone={kind === 'added' ? 'right' : 'accent'}
        label={t(`sentenceImport.changes.${kind}`)}
      />
      <Badge label={t('common.page', { page: sentence.page })} />
      <Text variant="caption" tone="muted">
        {sentence.distractors.join(' · ')}
      </Text>
    </SentenceCard>
  );
}
