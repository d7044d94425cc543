import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, tint } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Text } from './Text';

export function Avatar({ name, large }: { name: string; large?: boolean }): ReactElement {
  const styles = useStyles();
  const [initial = ''] = name;
  return (
    <View aria-hidden style={[styles.avatar, large && styles.large]}>
      <Text variant={large ? 'title' : 'strong'} tone="accent" maxFontSizeMultiplier={1}>
        {initial.toLocaleUpperCase('tr')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: tint(theme.accent),
  },
  large: { width: 64, height: 64 },
}));
