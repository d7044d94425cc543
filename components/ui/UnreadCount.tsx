import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Text } from './Text';

const MOST_SHOWN = 9;

export function UnreadCount({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View accessible aria-label={t('common.unread', { count })} style={styles.bubble}>
      <Text variant="label" tone="onAccent" maxFontSizeMultiplier={1}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bubble: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: theme.accent,
  },
}));
