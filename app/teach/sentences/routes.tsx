import { Stack } from '@/app/navigation/stack';

export type SentenceRoutes = { Sentences: undefined };

export const sentenceScreens = <Stack.Group>{null}</Stack.Group>;
