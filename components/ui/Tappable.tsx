import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { PRESSED } from '@/constants/motion';

export type TappableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
};

/** The base of everything that can be tapped: it dips under the thumb. */
export function Tappable({ style, onPress, ...props }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED.opacity, transform: [{ scale: PRESSED.scale }] },
});
