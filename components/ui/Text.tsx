import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { LARGEST_TEXT_SCALE, type Tone, TYPE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type Props = TextProps & {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centered?: boolean;
  fill?: boolean;
};

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  fill,
  style,
  ...props
}: Props): ReactElement {
  const color = useTheme()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[TYPE[variant], { color }, centered && styles.centered, fill && styles.fill, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' }, fill: { flex: 1 } });
