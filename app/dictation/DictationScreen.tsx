import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';

import { WithClip } from '../clips/WithClip';
import { type CheckedDictation, DictationExercise } from './DictationExercise';
import { DictationResult } from './DictationResult';
import { type DictationClip, useDictationClips } from './useDictationClips';

export function DictationScreen({ route }: ScreenProps<'Dictation'>): ReactElement {
  const { t } = useTranslation();
  const clips = useDictationClips();
  return (
    <WithClip from={clips} id={route.params.itemId} title={t('dictation.title')}>
      {(clip) => <Attempt key={clip.id} clip={clip} />}
    </WithClip>
  );
}

function Attempt({ clip }: { clip: DictationClip }): ReactElement {
  const [checked, setChecked] = useState<CheckedDictation | null>(null);
  // Check adds an attempt to the clip. The result should not wait for the exercise to redraw for that.
  const exerciseClip = useDeferredValue(clip);
  if (!checked) return <DictationExercise clip={exerciseClip} onChecked={setChecked} />;
  return <DictationResult clip={clip} {...checked} onRetry={() => setChecked(null)} />;
}
