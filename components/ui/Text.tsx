import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { LARGEST_TEXT_SCALE, type Tone, TYPE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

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
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[
        styles[variant],
        tones[tone],
        centered && styles.centered,
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  centered: { textAlign: 'center' },
  fill: { flex: 1, minWidth: 0 },
});

const useTones = themedStyles((theme) => ({
  text: { color: theme.text },
  muted: { color: theme.muted },
  accent: { color: theme.accent },
  onAccent: { color: theme.onAccent },
  right: { color: theme.right },
  wrong: { color: theme.wrong },
  reward: { color: theme.reward },
}));
