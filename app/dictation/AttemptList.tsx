import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, List, Row, Text } from '@/components/ui';
import { gradeAttempt } from '@/domain/dictation/reports';
import type { DictationItem, PracticeResult } from '@/domain/documents/practice';
import { useDates } from '@/hooks/useDates';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';

import { ScoreBadge } from './ScoreBadge';
import { WordDiff } from './WordDiff';

type Props = { item: DictationItem; attempts: PracticeResult[] };

/** One learner's attempts at a clip, newest first, each with its diff. */
export function AttemptList({ item, attempts }: Props): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefreshScreen();
  return (
    <List
      items={attempts}
      onRefresh={refresh}
      empty={
        <EmptyState
          illustration="dictation"
          title={t('clips.notTried')}
          hint={t('dictation.attempts.emptyHint')}
        />
      }
      renderRow={(attempt, index) => (
        <AttemptCard item={item} attempt={attempt} number={attempts.length - index} />
      )}
    />
  );
}

type CardProps = { item: DictationItem; attempt: PracticeResult; number: number };

function AttemptCard({ item, attempt, number }: CardProps): ReactElement {
  const { t } = useTranslation();
  const dates = useDates();
  const grade = gradeAttempt(item, attempt);
  return (
    <Card gap="sm">
      <Row>
        <Text variant="strong">{t('dictation.attempts.number', { number })}</Text>
        <Text variant="caption" tone="muted" fill>
          {dates.relative(attempt.day)} {dates.time(attempt.at)}
        </Text>
        <ScoreBadge accuracyPct={attempt.accuracyPct} />
      </Row>
      <WordDiff words={grade.words} />
      {grade.accuracyPct !== attempt.accuracyPct && (
        <Text variant="caption" tone="muted">
          {t('dictation.attempts.textChanged')}
        </Text>
      )}
    </Card>
  );
}
