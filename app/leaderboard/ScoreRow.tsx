import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Column, Illustration, Row, Text } from '@/components/ui';
import { RADIUS, SPACE, tint } from '@/constants/theme';
import { useSession } from '@/contexts/session';
import type { Score } from '@/domain/coins/leaderboard';
import { themedStyles } from '@/hooks/useTheme';

const PODIUM_PLACES = 3;

export function ScoreRow({ score, rank }: { score: Score; rank: number | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwn = useSession().uid === score.id;
  const onPodium = rank !== null && rank <= PODIUM_PLACES && score.coins > 0;
  const spoken = [
    rank ? t('leaderboard.spokenRank', { rank }) : t('leaderboard.noRank'),
    isOwn ? t('leaderboard.you') : score.displayName,
    t('common.coins', { count: score.coins }),
  ];

  return (
    <Row accessible aria-label={spoken.join(', ')} style={[styles.row, isOwn && styles.own]}>
      <View style={[styles.rank, onPodium && styles.podium]}>
        <Text variant="strong" tone={onPodium ? 'reward' : 'muted'}>
          {rank ?? '–'}
        </Text>
      </View>
      <Avatar name={score.displayName} />
      <Column gap="none" fill>
        <Text variant="strong" numberOfLines={2}>
          {score.displayName}
        </Text>
        {isOwn && (
          <Text variant="label" tone="accent">
            {t('leaderboard.you')}
          </Text>
        )}
      </Column>
      <Row gap="xs">
        <Text variant="strong" tone="reward">
          {score.coins}
        </Text>
        <Illustration name="coin" size={20} />
      </Row>
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  row: {
    padding: SPACE.sm,
    paddingRight: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.surface,
  },
  own: { borderWidth: 2, borderColor: theme.accent },
  rank: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  podium: { borderWidth: 1, borderColor: theme.reward, backgroundColor: tint(theme.reward) },
}));
