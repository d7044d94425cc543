import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Header, Loaded, Screen, Scroll } from '@/components/ui';
import { wordsMissedLately } from '@/domain/dictation/reports';

import { MissedWords } from './MissedWords';
import { type DictationClip, useDictationClips } from './useDictationClips';

export function MissedWordsScreen(): ReactElement {
  const { t } = useTranslation();
  const clips = useDictationClips();
  return (
    <Screen
      header={
        <Header title={t('dictation.missed.title')} subtitle={t('dictation.missed.source')} />
      }
    >
      <Scroll onRefresh={clips.refetch}>
        <Loaded from={clips}>{(loaded) => <OwnMissedWords clips={loaded} />}</Loaded>
      </Scroll>
    </Screen>
  );
}

function OwnMissedWords({ clips }: { clips: DictationClip[] }): ReactElement {
  const { t } = useTranslation();
  const words = useMemo(() => wordsMissedLately(clips), [clips]);
  if (words.length > 0) return <MissedWords words={words} />;
  return (
    <EmptyState
      illustration="dictation"
      title={t('dictation.missed.empty')}
      hint={t('dictation.missed.emptyHint')}
    />
  );
}
