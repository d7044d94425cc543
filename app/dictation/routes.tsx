import { Stack } from '@/app/navigation/stack';

export type DictationRoutes = { DictationList: undefined };

export const dictationScreens = <Stack.Group>{null}</Stack.Group>;
