import { Stack } from '@/app/navigation/stack';

import { LeaderboardScreen } from './LeaderboardScreen';

export type LeaderboardRoutes = { Leaderboard: undefined };

export const leaderboardScreens = <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />;
