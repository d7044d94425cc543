import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Column, Icon, Illustration, Text } from '@/components/ui';
import { DURATION } from '@/constants/motion';
import { RADIUS, SPACE, tint } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { themedStyles } from '@/hooks/useTheme';

export function FriendCard({ word }: { word: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const advice = t('wordGame.friend.says', { word });
  useAnnouncement(advice);
  return (
    <Animated.View accessible entering={FadeIn.duration(DURATION.steady)} style={styles.card}>
      <Illustration name="friend" size={36} />
      <Column gap="none" fill>
        <Text variant="caption" tone="muted">
          {t('wordGame.friend.onTheLine')}
        </Text>
        <Text variant="strong">{advice}</Text>
      </Column>
      <Icon name="call" tone="right" />
    </Animated.View>
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: theme.accent,
    backgroundColor: tint(theme.accent),
  },
}));
