import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATION } from '@/constants/motion';

/** Runs from 0 to 1 as the caller appears. */
export function useReveal(): SharedValue<number> {
  const reveal = useSharedValue(0);
  useEffect(() => {
    reveal.set(withTiming(1, { duration: DURATION.reveal }));
  }, [reveal]);
  return reveal;
}
