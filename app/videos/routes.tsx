import { Stack } from '@/app/navigation/stack';

export type VideoRoutes = { Lesson: { lessonId: string } };

export const videoScreens = <Stack.Group>{null}</Stack.Group>;
