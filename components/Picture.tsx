import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, tint } from '@/constants/theme';
import { usePicture } from '@/hooks/usePicture';
import { themedStyles } from '@/hooks/useTheme';
import type { MediaSource } from '@/services/media';

import { Tappable } from './ui';

type Props = {
  source: MediaSource | null;
  /** Gives the picture its size. */
  style: StyleProp<ViewStyle>;
  /** Left out for a picture that only decorates. */
  label?: string;
  fit?: ImageContentFit;
  onPress?: () => void;
  /** Shown in place of a missing picture. Without it, nothing is. */
  fallback?: (retry: () => void) => ReactNode;
};

export function Picture({
  source,
  style,
  label = '',
  fit = 'cover',
  onPress,
  fallback,
}: Props): ReactNode {
  const styles = useStyles();
  const { uri, missing, markBroken, retry } = usePicture(source);
  if (missing) return fallback?.(retry);
  const picture = (
    <View style={[styles.frame, style]}>
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          contentFit={fit}
          accessible={label !== ''}
          accessibilityLabel={label}
          onError={markBroken}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
  if (!onPress) return picture;
  return (
    <Tappable aria-label={label} onPress={onPress}>
      {picture}
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: { borderRadius: RADIUS.sm, backgroundColor: tint(theme.muted), overflow: 'hidden' },
}));
