import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, Text } from '@/components/ui';
import type { Submission } from '@/domain/documents/study';
import { fillGap } from '@/domain/sentences/gap';
import type { ReviewWord } from '@/domain/word-game/review';
import { useDates } from '@/hooks/useDates';

import type { StudyResult, TitledResult } from './useLearnerResults';

export function StudyRow({ assignment, submission }: StudyResult): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const unconfirmed = submission?.state === 'in_progress' && submission.lockedAt !== null;
  const due = t('teach.results.due', { day: dates.short(assignment.dueOn) });
  return (
    <ListRow
      title={assignment.title}
      subtitle={unconfirmed ? `${due} · ${t('teach.results.unconfirmed')}` : due}
      trailing={<Outcome submission={submission} />}
      onPress={() => navigation.navigate('AssignmentResults', { assignmentId: assignment.id })}
    />
  );
}

function Outcome({ submission }: { submission: Submission | undefined }): ReactElement {
  const { t } = useTranslation();
  if (!submission) return <Badge label={t('teach.results.notStarted')} />;
  if (submission.lockedAt === null) return <Badge tone="accent" label={t('teach.results.draft')} />;
  return (
    <>
      {submission.late && <Badge tone="reward" label={t('teach.results.late')} />}
      <Percentage value={submission.scorePct} />
    </>
  );
}

export function PracticeRow({ result }: { result: TitledResult }): ReactElement {
  const { t } = useTranslation();
  const dates = useDates();
  const kind = t(`teach.results.${result.kind}`);
  return (
    <ListRow
      title={result.title ?? kind}
      subtitle={result.typed ? t('teach.results.typed', { text: result.typed }) : undefined}
      trailing={<Percentage value={result.accuracyPct} />}
    >
      <Badge label={`${kind} · ${dates.relative(result.day)}`} />
    </ListRow>
  );
}

export function WrongWordRow({ word, sentence }: ReviewWord): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={sentence.answer}
      subtitle={fillGap(sentence.text, sentence.answer)}
      trailing={<Badge tone="wrong" label={t('teach.results.missed', { count: word.missCount })} />}
    />
  );
}

function Percentage({ value }: { value: number }): ReactElement {
  const { t } = useTranslation();
  return <Text variant="subheading">{t('common.percent', { value })}</Text>;
}
