import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, type Tone } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';

/** Only a picture: say the same in text beside it. */
export function ProgressBar({
  fraction,
  tone = 'accent',
}: {
  fraction: number;
  tone?: Tone;
}): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme()[tone];
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.filled, { backgroundColor, width: `${Math.min(1, fraction) * 100}%` }]}
      />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { height: 6, borderRadius: RADIUS.round, backgroundColor: theme.line, overflow: 'hidden' },
  filled: { height: '100%', borderRadius: RADIUS.round },
}));
