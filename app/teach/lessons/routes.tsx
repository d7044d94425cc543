import { Stack } from '@/app/navigation/stack';

export type LessonEditorRoutes = { LessonLibrary: undefined };

export const lessonEditorScreens = <Stack.Group>{null}</Stack.Group>;
