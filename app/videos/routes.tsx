import { Stack } from '@/app/navigation/stack';

import { LessonScreen } from './LessonScreen';

export type VideoRoutes = { Lesson: { lessonId: string } };

// On iOS, a swipe back from anywhere on the screen would take the slider's drag.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

export const videoScreens = (
  <Stack.Group>
    <Stack.Screen name="Lesson" component={LessonScreen} options={EDGE_SWIPE_ONLY} />
  </Stack.Group>
);
