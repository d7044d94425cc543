import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreBadge } from '@/app/dictation/ScoreBadge';
import { Avatar, Icon, ListRow, Row } from '@/components/ui';
import type { LearnerReport } from '@/domain/dictation/reports';

type Props = { itemId: string; learner: LearnerReport };

export function LearnerResultRow({ itemId, learner }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: learnerId, displayName, attempts, first, bestPct } = learner;
  const person = { title: displayName, leading: <Avatar name={displayName} /> };
  if (!first) return <ListRow {...person} subtitle={t('dictationEditor.report.notTried')} />;
  return (
    <ListRow
      {...person}
      subtitle={t('dictationEditor.report.retries', { count: attempts.length - 1, best: bestPct })}
      trailing={
        <Row gap="xs">
          <ScoreBadge accuracyPct={first.accuracyPct} />
          <Icon name="chevron-forward" tone="muted" />
        </Row>
      }
      onPress={() => navigation.navigate('DictationLearnerAttempts', { itemId, learnerId })}
    />
  );
}
