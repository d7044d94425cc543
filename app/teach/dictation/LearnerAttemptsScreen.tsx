import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WithClip } from '@/app/clips/WithClip';
import { AttemptList } from '@/app/dictation/AttemptList';
import type { ScreenProps } from '@/app/navigation/stack';
import { Header, Loaded, Screen } from '@/components/ui';
import type { DictationItem } from '@/domain/documents/practice';

import { useOwnClips } from '../clips/useOwnClips';
import { useClassReport } from './useClassReport';

export function LearnerAttemptsScreen({
  route,
}: ScreenProps<'DictationLearnerAttempts'>): ReactElement {
  const { t } = useTranslation();
  const items = useOwnClips('dictationItems');
  const { itemId, learnerId } = route.params;
  return (
    <WithClip from={items} id={itemId} title={t('dictation.title')}>
      {(item) => <LearnerAttempts item={item} learnerId={learnerId} />}
    </WithClip>
  );
}

function LearnerAttempts({
  item,
  learnerId,
}: {
  item: DictationItem;
  learnerId: string;
}): ReactElement {
  const { t } = useTranslation();
  const report = useClassReport(item);
  const learner = report.data?.learners.find(({ id }) => id === learnerId);
  return (
    <Screen
      header={
        <Header title={learner?.displayName ?? t('dictation.title')} subtitle={item.transcript} />
      }
    >
      <Loaded from={report}>
        {() => <AttemptList item={item} attempts={learner?.attempts ?? []} />}
      </Loaded>
    </Screen>
  );
}
