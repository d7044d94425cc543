import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ClipTile } from '../clips/ClipTile';
import { useDictationClips } from './useDictationClips';

export function DictationTile(): ReactElement {
  const navigation = useNavigation();
  const clips = useDictationClips();
  return (
    <ClipTile kind="dictation" clips={clips} onPress={() => navigation.navigate('DictationList')} />
  );
}
