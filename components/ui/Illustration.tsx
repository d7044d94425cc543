import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';

import { type IllustrationName, ILLUSTRATIONS } from '@/constants/illustrations';

type Props = { name: IllustrationName; size?: number };

export const Illustration = memo(function Illustration({ name, size = 40 }: Props): ReactElement {
  return (
    <Image
      source={ILLUSTRATIONS[name]}
      style={{ width: size, height: size }}
      accessibilityLabel=""
    />
  );
});
