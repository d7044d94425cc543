import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE, type Space } from '@/constants/theme';

type Props = ViewProps & { gap?: Space; fill?: boolean };

export function Column({
  gap = 'md',
  fill,
  centered,
  style,
  ...props
}: Props & { centered?: boolean }): ReactElement {
  return (
    <View style={[gaps[gap], fill && styles.fill, centered && styles.centered, style]} {...props} />
  );
}

export function Row({
  gap = 'sm',
  fill,
  spread,
  wrap,
  style,
  ...props
}: Props & { spread?: boolean; wrap?: boolean }): ReactElement {
  return (
    <View
      style={[
        styles.row,
        gaps[gap],
        fill && styles.fill,
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  centered: { alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});

const gaps = StyleSheet.create({
  none: { gap: SPACE.none },
  xs: { gap: SPACE.xs },
  sm: { gap: SPACE.sm },
  md: { gap: SPACE.md },
  lg: { gap: SPACE.lg },
  xl: { gap: SPACE.xl },
  xxl: { gap: SPACE.xxl },
});
