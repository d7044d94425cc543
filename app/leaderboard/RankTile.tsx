import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile } from '@/components/ui';
import type { Loadable } from '@/hooks/loadable';
import { isConnectionError } from '@/services/errors';

import type { Place } from './boardQueries';
import { useOwnPlace, useRankFollowsCoins } from './useLeaderboard';

function tileTexts(
  { data: place, error }: Loadable<Place | null>,
  t: TFunction,
): { title: string; caption: string } {
  if (!place && isConnectionError(error)) {
    return { title: t('leaderboard.rank'), caption: t('leaderboard.rankOffline') };
  }
  if (!place) return { title: t('leaderboard.rank'), caption: t('leaderboard.open') };
  if (!place.rank) return { title: t('leaderboard.noRank'), caption: t('leaderboard.noRankHint') };
  return {
    title: t('leaderboard.place', { count: place.rank, ordinal: true, total: place.classSize }),
    caption: t('leaderboard.rankThisWeek'),
  };
}

export function RankTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const place = useOwnPlace('week');
  useRankFollowsCoins();
  return (
    <Tile
      illustration="trophy"
      {...tileTexts(place, t)}
      onPress={() => navigation.navigate('Leaderboard')}
    />
  );
}
