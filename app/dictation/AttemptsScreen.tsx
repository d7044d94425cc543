import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { Header, Screen } from '@/components/ui';

import { WithClip } from '../clips/WithClip';
import { AttemptList } from './AttemptList';
import { useDictationClips } from './useDictationClips';

export function AttemptsScreen({ route }: ScreenProps<'DictationAttempts'>): ReactElement {
  const { t } = useTranslation();
  const clips = useDictationClips();
  const title = t('dictation.attempts.title');
  return (
    <WithClip from={clips} id={route.params.itemId} title={title}>
      {({ item, number, attempts }) => (
        <Screen header={<Header title={title} subtitle={t('dictation.clip', { number })} />}>
          <AttemptList item={item} attempts={attempts} />
        </Screen>
      )}
    </WithClip>
  );
}
