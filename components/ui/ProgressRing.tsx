import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { DURATION } from '@/constants/motion';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZES = {
  small: { diameter: 56, stroke: 5, text: 'label' },
  medium: { diameter: 76, stroke: 7, text: 'strong' },
  large: { diameter: 120, stroke: 10, text: 'display' },
} as const;

type Props = { fraction: number; label: string; size?: keyof typeof SIZES; tone?: Tone };

export function ProgressRing({
  fraction,
  label,
  size = 'small',
  tone = 'accent',
}: Props): ReactElement {
  const theme = useTheme();
  const { diameter, stroke, text } = SIZES[size];
  const circle = {
    cx: diameter / 2,
    cy: diameter / 2,
    r: (diameter - stroke) / 2,
    strokeWidth: stroke,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;
  const shown = useSharedValue(0);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - shown.get()) }));

  useEffect(() => {
    shown.set(withTiming(Math.min(1, fraction), { duration: DURATION.reveal }));
  }, [fraction, shown]);

  return (
    <View style={[styles.ring, { width: diameter, height: diameter, padding: stroke }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={theme.line} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={theme[tone]}
              strokeLinecap="round"
              strokeDasharray={length}
              animatedProps={arc}
            />
          )}
        </Svg>
      </View>
      <Text variant={text} maxFontSizeMultiplier={1} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
});
