import { Stack } from '@/app/navigation/stack';

export type ProfileRoutes = { Privacy: undefined };

export const profileScreens = <Stack.Group>{null}</Stack.Group>;
