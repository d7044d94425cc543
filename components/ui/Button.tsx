import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { DISABLED_OPACITY, RADIUS, SIZE, SPACE, tint } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TONES = {
  primary: 'onAccent',
  secondary: 'accent',
  quiet: 'accent',
  danger: 'wrong',
} as const;

type Props = {
  label: string;
  /** For a screen reader, where the label alone would not say enough. */
  spokenLabel?: string;
  onPress: () => void;
  variant?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row evenly with its neighbours. */
  fill?: boolean;
};

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  fill,
}: Props): ReactElement {
  const styles = useStyles();
  const tone = TONES[variant];
  const colour = useTheme()[tone];
  return (
    <Tappable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, styles[variant], disabled && styles.disabled, fill && styles.fill]}
    >
      {busy && <ActivityIndicator color={colour} />}
      {icon && !busy && <Icon name={icon} tone={tone} />}
      <Text variant="strong" tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  button: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  primary: { backgroundColor: theme.accent },
  secondary: { backgroundColor: theme.surface, borderWidth: 1, borderColor: theme.line },
  quiet: { minHeight: SIZE.tap },
  danger: { backgroundColor: tint(theme.wrong) },
  disabled: { opacity: DISABLED_OPACITY },
  fill: { flex: 1, alignSelf: 'stretch', paddingHorizontal: SPACE.sm },
  label: { flexShrink: 1 },
}));
