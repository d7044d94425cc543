import { Stack } from '@/app/navigation/stack';

export type WordGameRoutes = { Round: { mode: 'game' | 'review' }; Review: undefined };

export const wordGameScreens = <Stack.Group>{null}</Stack.Group>;
