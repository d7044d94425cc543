import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACE, type Space } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';

import { Tappable } from './Tappable';

type Props = {
  children: ReactNode;
  onPress?: () => void;
  padding?: Space;
  gap?: Space;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  onPress,
  padding = 'lg',
  gap = 'md',
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const face = (
    <LinearGradient
      colors={useTheme().card}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.face, { padding: SPACE[padding], gap: SPACE[gap] }]}
    >
      {children}
    </LinearGradient>
  );
  if (!onPress) return <View style={[styles.card, style]}>{face}</View>;
  return (
    <Tappable onPress={onPress} style={[styles.card, style]}>
      {face}
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { borderRadius: RADIUS.lg, boxShadow: theme.cardShadow },
  face: {
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: theme.line,
  },
}));
