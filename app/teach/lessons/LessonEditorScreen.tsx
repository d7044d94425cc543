import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { MissingScreen } from '@/app/videos/MissingScreen';

import { LessonForm } from './LessonForm';
import { useClassVideos } from './useClassVideos';

export function LessonEditorScreen({ route }: ScreenProps<'LessonEditor'>): ReactElement {
  const { t } = useTranslation();
  const videos = useClassVideos();
  const { lessonId } = route.params;
  const lesson = videos.data?.lessons.find(({ id }) => id === lessonId);
  if (lessonId && !lesson)
    return (
      <MissingScreen title={t('lessonEditor.editLesson')} from={videos} gone={t('videos.gone')} />
    );
  return <LessonForm lesson={lesson} />;
}
