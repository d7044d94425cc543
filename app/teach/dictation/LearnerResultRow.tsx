import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreBadge } from '@/app/dictation/ScoreBadge';
import { Avatar, ListRow } from '@/components/ui';
import type { LearnerReport } from '@/domain/dictation/reports';

type Props = { itemId: string; learner: LearnerReport };

export function LearnerResultRow({ itemId, learner }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: learnerId, displayName, attempts, first, bestPct } = learner;
  const person = { title: displayName, leading: <Avatar name={displayName} /> };
  if (!first) return <ListRow {...person} subtitle={t('clips.notTried')} />;
  return (
    <ListRow
      {...person}
      subtitle={t('dictationEditor.report.retries', { count: attempts.length - 1, best: bestPct })}
      trailing={<ScoreBadge accuracyPct={first.accuracyPct} />}
      onPress={() => navigation.navigate('DictationLearnerAttempts', { itemId, learnerId })}
    />
  );
}
