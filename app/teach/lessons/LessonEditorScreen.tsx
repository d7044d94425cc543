import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { MissingLesson } from '@/app/videos/MissingLesson';

import { LessonForm } from './LessonForm';
import { useClassVideos } from './useClassVideos';

export function LessonEditorScreen({ route }: ScreenProps<'LessonEditor'>): ReactElement {
  const videos = useClassVideos();
  const { lessonId } = route.params;
  const lesson = videos.data?.lessons.find(({ id }) => id === lessonId);
  if (lessonId && !lesson) return <MissingLesson lessonId={lessonId} videos={videos} />;
  return <LessonForm lesson={lesson} />;
}
