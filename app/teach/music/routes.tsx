import { Stack } from '@/app/navigation/stack';

export type MusicRoutes = { MusicLibrary: undefined };

export const musicScreens = <Stack.Group>{null}</Stack.Group>;
