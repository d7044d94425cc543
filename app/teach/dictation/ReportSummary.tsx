import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClipBar } from '@/components/ClipControls';
import { Card, Column, ProgressRing, Row, Text } from '@/components/ui';
import { useClass } from '@/contexts/classes';
import type { ClassReport } from '@/domain/dictation/reports';
import type { DictationItem } from '@/domain/documents/practice';
import { useClipPlayer } from '@/hooks/useClipPlayer';

import { useClipNumber } from './useClipNumber';

type Props = { item: DictationItem; report: ClassReport };

export function ReportSummary({ item, report }: Props): ReactElement {
  const { t } = useTranslation();
  const player = useClipPlayer();
  const schoolClass = useClass();
  const number = useClipNumber(item);
  const title = number === null ? t('common.media.listen') : t('dictation.clip', { number });
  const { learners, triedCount, averagePct } = report;
  return (
    <>
      <Card>
        <Text selectable>{item.transcript}</Text>
        <ClipBar player={player} source={item.audioUrl} title={title} />
      </Card>
      <Card padding="md">
        <Row gap="md">
          <ProgressRing
            size="medium"
            tone="right"
            fraction={triedCount / Math.max(1, learners.length)}
            label={`${triedCount}/${learners.length}`}
          />
          <Column gap="none" fill>
            <Text variant="subheading">
              {t('dictationEditor.report.tried', { count: triedCount })}
            </Text>
            <Text tone="muted" numberOfLines={1}>
              {schoolClass.name}
            </Text>
            {triedCount > 0 && (
              <Text variant="caption" tone="muted">
                {t('dictationEditor.report.average', { value: averagePct })}
              </Text>
            )}
          </Column>
        </Row>
      </Card>
    </>
  );
}
