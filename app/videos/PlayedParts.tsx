import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, type Tone } from '@/constants/theme';
import type { PlayedRange } from '@/domain/documents/videos';
import { themedStyles, useTheme } from '@/hooks/useTheme';

type Props = { ranges?: PlayedRange[]; durationSec: number; tone?: Tone };

/** The video as a line, filled where it was played. Only a picture: give the percentage in text. */
export function PlayedParts({ ranges = [], durationSec, tone = 'accent' }: Props): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme()[tone];
  const share = (seconds: number): `${number}%` => `${(seconds * 100) / durationSec}%`;
  return (
    <View aria-hidden style={styles.line}>
      {ranges.map(({ from, to }) => (
        <View
          key={from}
          style={[styles.part, { backgroundColor, left: share(from), width: share(to - from) }]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  line: { height: 6, borderRadius: RADIUS.round, backgroundColor: theme.line, overflow: 'hidden' },
  part: { position: 'absolute', height: '100%', borderRadius: RADIUS.round },
}));
