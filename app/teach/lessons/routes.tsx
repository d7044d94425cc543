import { Stack } from '@/app/navigation/stack';

import { AssignLessonScreen } from './AssignLessonScreen';
import { LessonEditorScreen } from './LessonEditorScreen';
import { LessonLibraryScreen } from './LessonLibraryScreen';
import { LessonOverviewScreen } from './LessonOverviewScreen';

export type LessonEditorRoutes = {
  LessonLibrary: undefined;
  LessonOverview: { lessonId: string };
  LessonEditor: { lessonId?: string };
  AssignLesson: { lessonId: string; videoAssignmentId?: string };
};

export const lessonEditorScreens = (
  <Stack.Group>
    <Stack.Screen name="LessonLibrary" component={LessonLibraryScreen} />
    <Stack.Screen name="LessonOverview" component={LessonOverviewScreen} />
    <Stack.Screen name="LessonEditor" component={LessonEditorScreen} />
    <Stack.Screen name="AssignLesson" component={AssignLessonScreen} />
  </Stack.Group>
);
