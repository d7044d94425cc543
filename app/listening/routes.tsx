import { Stack } from '@/app/navigation/stack';

export type ListeningRoutes = { ListeningList: undefined };

export const listeningScreens = <Stack.Group>{null}</Stack.Group>;
