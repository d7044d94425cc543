import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Row } from './Layout';

/** One segment for each question; null is one not reached yet. `label` says the same in words. */
export function Segments({
  tones,
  label,
}: {
  tones: (Tone | null)[];
  label: string;
}): ReactElement {
  const theme = useTheme();
  return (
    <Row gap="xs" accessible role="progressbar" aria-label={label}>
      {tones.map((tone, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: theme[tone ?? 'line'] }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 5, borderRadius: RADIUS.round } });
