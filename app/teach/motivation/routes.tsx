import { Stack } from '@/app/navigation/stack';

export type MotivationRoutes = { MotivationSchedule: undefined };

export const motivationScreens = <Stack.Group>{null}</Stack.Group>;
