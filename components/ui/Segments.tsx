import { memo, type ReactElement } from 'react';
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
  return (
    <Row gap="xs" accessible role="progressbar" aria-label={label}>
      {tones.map((tone, index) => (
        <Segment key={index} tone={tone} />
      ))}
    </Row>
  );
}

const Segment = memo(function Segment({ tone }: { tone: Tone | null }): ReactElement {
  return <View style={[styles.segment, { backgroundColor: useTheme()[tone ?? 'line'] }]} />;
});

const styles = StyleSheet.create({ segment: { flex: 1, height: 5, borderRadius: RADIUS.round } });
