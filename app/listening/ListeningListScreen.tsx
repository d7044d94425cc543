import type { ReactElement } from 'react';

import { ClipListScreen } from '../clips/ClipListScreen';
import { useListeningClips } from './useListeningClips';

export function ListeningListScreen(): ReactElement {
  const clips = useListeningClips();
  return <ClipListScreen kind="listening" clips={clips} titleOf={({ item }) => item.title} />;
}
