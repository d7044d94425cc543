import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/Picture';
import { Illustration, Text } from '@/components/ui';
import { OVERLAY, RADIUS, SPACE, tint } from '@/constants/theme';
import type { Lesson } from '@/domain/documents/videos';
import { formatDuration } from '@/domain/duration';
import { themedStyles } from '@/hooks/useTheme';

/** The lesson's picture with its length. A `wide` one fills its card. */
export function Thumbnail({ lesson, wide }: { lesson: Lesson; wide?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, wide ? styles.wide : styles.small]}>
      <Picture
        source={lesson.thumbUrl}
        style={StyleSheet.absoluteFill}
        fallback={() => <Illustration name="video" size={wide ? 64 : 32} />}
      />
      <View style={styles.length}>
        <Text variant="label" maxFontSizeMultiplier={1.15} style={styles.lengthText}>
          {formatDuration(lesson.durationSec)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    backgroundColor: tint(theme.accent),
  },
  small: { width: 92, height: 64 },
  wide: { width: '100%', aspectRatio: 2.4 },
  length: {
    position: 'absolute',
    right: SPACE.xs,
    bottom: SPACE.xs,
    paddingHorizontal: 6,
    borderRadius: RADIUS.round,
    backgroundColor: OVERLAY.label,
  },
  lengthText: { color: OVERLAY.text, fontSize: 12 },
}));
