import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { CoinReward } from '@/components/Coins';
import { SIZE, SPACE } from '@/constants/theme';

import { useReveal } from './useReveal';

const RISE = 220;

/** Rises to the header's coin counter and melts into it. */
export function FloatingCoins({ coins }: { coins: number }): ReactElement {
  const reveal = useReveal();
  const rising = useAnimatedStyle(() => ({
    opacity: interpolate(reveal.get(), [0, 0.9, 1], [1, 1, 0]),
    transform: [{ translateY: RISE * (1 - reveal.get()) }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.onCounter, rising]}>
      <CoinReward coins={coins} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  onCounter: {
    position: 'absolute',
    top: -(SIZE.tap + SPACE.xs),
    right: SIZE.tap + SPACE.sm,
    pointerEvents: 'none',
  },
});
