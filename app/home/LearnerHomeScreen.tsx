import type { ReactElement } from 'react';

import { CoinCounter } from '@/components/Coins';
import { Screen, Scroll, TileRow } from '@/components/ui';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';

import { CurrentAssignmentCard } from '../assignments/CurrentAssignmentCard';
import { RankTile } from '../leaderboard/RankTile';
import { MotivationCard } from '../motivation/MotivationCard';
import { NotificationPrompt } from '../notifications/NotificationPrompt';
import { KeepWatchingCard } from '../videos/KeepWatchingCard';
import { PageTile } from '../word-game/PageTile';
import { ReviewRow } from '../word-game/ReviewRow';
import { HomeHeader } from './HomeHeader';

export function LearnerHomeScreen(): ReactElement {
  return (
    <Screen
      header={
        <HomeHeader>
          <CoinCounter />
        </HomeHeader>
      }
    >
      <Scroll onRefresh={useRefreshScreen()}>
        <CurrentAssignmentCard />
        <MotivationCard />
        <KeepWatchingCard />
        <TileRow>
          <RankTile />
          <PageTile />
        </TileRow>
        <ReviewRow />
        <NotificationPrompt />
      </Scroll>
    </Screen>
  );
}
