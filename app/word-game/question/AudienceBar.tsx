import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { themedStyles } from '@/hooks/useTheme';

import { useReveal } from './useReveal';

export function AudienceBar({ percent }: { percent: number }): ReactElement {
  const styles = useStyles();
  const reveal = useReveal();
  const growing = useAnimatedStyle(() => ({
    transform: [{ scaleX: (reveal.get() * percent) / 100 }],
  }));
  return <Animated.View style={[styles.bar, growing]} />;
}

const useStyles = themedStyles((theme) => ({
  bar: {
    position: 'absolute',
    inset: 0,
    transformOrigin: 'left',
    backgroundColor: theme.accent,
    opacity: 0.22,
  },
}));
