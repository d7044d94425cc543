import { Stack } from '@/app/navigation/stack';
import type { GameMode } from '@/domain/documents/wordGame';

import { ReviewScreen } from './review/ReviewScreen';
import { RoundScreen } from './round/RoundScreen';

export type WordGameRoutes = { Round: { mode: GameMode }; Review: undefined };

export const wordGameScreens = (
  <Stack.Group>
    <Stack.Screen name="Round" component={RoundScreen} />
    <Stack.Screen name="Review" component={ReviewScreen} />
  </Stack.Group>
);
