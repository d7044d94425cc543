import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { DISABLED_OPACITY, RADIUS, SIZE } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const TONES = { primary: 'onAccent', secondary: 'text', quiet: 'muted' } as const;

type Props = {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof TONES;
  size?: number;
  busy?: boolean;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  size = SIZE.tap,
  busy,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  const tone = TONES[variant];
  const colour = useTheme()[tone];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        disabled && styles.disabled,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colour} />
      ) : (
        <Icon name={icon} tone={tone} size={size / 2} />
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  primary: { backgroundColor: theme.accent },
  secondary: { backgroundColor: theme.surface, borderWidth: 1, borderColor: theme.line },
  quiet: {},
  disabled: { opacity: DISABLED_OPACITY },
}));
