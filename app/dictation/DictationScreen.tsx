import { type ReactElement, useState } from 'react';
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
  if (!checked) return <DictationExercise clip={clip} onChecked={setChecked} />;
  return <DictationResult clip={clip} {...checked} onRetry={() => setChecked(null)} />;
}
