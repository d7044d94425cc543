import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';

import { WithClip } from '../clips/WithClip';
import { type CheckedListening, ListeningExercise } from './ListeningExercise';
import { ListeningResult } from './ListeningResult';
import { type ListeningClip, useListeningClips } from './useListeningClips';

export function ListeningScreen({ route }: ScreenProps<'Listening'>): ReactElement {
  const { t } = useTranslation();
  const clips = useListeningClips();
  return (
    <WithClip from={clips} id={route.params.itemId} title={t('listening.title')}>
      {(clip) => <Attempt key={clip.id} clip={clip} />}
    </WithClip>
  );
}

function Attempt({ clip }: { clip: ListeningClip }): ReactElement {
  const [checked, setChecked] = useState<CheckedListening | null>(null);
  if (!checked) return <ListeningExercise clip={clip} onChecked={setChecked} />;
  return <ListeningResult clip={clip} {...checked} onRetry={() => setChecked(null)} />;
}
