import { Stack } from '@/app/navigation/stack';

export type ChatRoutes = { Thread: { threadId: string } };

export const chatScreens = <Stack.Group>{null}</Stack.Group>;
