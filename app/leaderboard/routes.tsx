import { Stack } from '@/app/navigation/stack';

export type LeaderboardRoutes = { Leaderboard: undefined };

export const leaderboardScreens = <Stack.Group>{null}</Stack.Group>;
