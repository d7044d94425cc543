import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';

/** A scrolling area reaches the screen's edges, so that the cards' shadows are not cut off. */
export const scrolling = StyleSheet.create({
  area: { flex: 1, marginHorizontal: -SPACE.lg },
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
});
