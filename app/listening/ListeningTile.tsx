import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ClipTile } from '../clips/ClipTile';
import { useListeningClips } from './useListeningClips';

export function ListeningTile(): ReactElement {
  const navigation = useNavigation();
  const clips = useListeningClips();
  return (
    <ClipTile kind="listening" clips={clips} onPress={() => navigation.navigate('ListeningList')} />
  );
}
