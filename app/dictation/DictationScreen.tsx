import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { Screen } from '@/components/ui';

import { ClipHeader } from '../clips/ClipHeader';
import { WithClip } from '../clips/WithClip';
import { type CheckedDictation, DictationExercise } from './DictationExercise';
import { DictationResult } from './DictationResult';
import { type DictationClip, useDictationClips } from './useDictationClips';

type Props = { clip: DictationClip };

export function DictationScreen({ route }: ScreenProps<'Dictation'>): ReactElement {
  const { t } = useTranslation();
  const clips = useDictationClips();
  return (
    <WithClip from={clips} id={route.params.itemId} title={t('dictation.title')}>
      {(clip) => <ClipPage key={clip.id} clip={clip} />}
    </WithClip>
  );
}

/** Stays as it is when Check puts the result in the exercise's place. */
const ClipPage = memo(function ClipPage({ clip }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ClipHeader title={t('dictation.title')} clip={clip} />}>
      <Attempt clip={clip} />
    </Screen>
  );
});

function Attempt({ clip }: Props): ReactElement {
  const [checked, setChecked] = useState<CheckedDictation | null>(null);
  if (!checked) return <DictationExercise clip={clip} onChecked={setChecked} />;
  return <DictationResult clip={clip} {...checked} onRetry={() => setChecked(null)} />;
}
