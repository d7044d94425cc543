import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { MissingScreen } from '@/app/videos/MissingScreen';

import { ScheduleForm } from './ScheduleForm';
import { useClassVideos } from './useClassVideos';

export function AssignLessonScreen({ route }: ScreenProps<'AssignLesson'>): ReactElement {
  const { t } = useTranslation();
  const { lessonId, videoAssignmentId } = route.params;
  const videos = useClassVideos();
  const lesson = videos.data?.lessons.find(({ id }) => id === lessonId);
  const entry = videos.data?.assigned.find(({ assignment }) => assignment.id === videoAssignmentId);
  if (!lesson || (videoAssignmentId && !entry)) {
    const gone = t(lesson ? 'tracking.withdrawn' : 'videos.gone');
    return (
      <MissingScreen
        id={videoAssignmentId ?? lessonId}
        title={t('tracking.board')}
        from={videos}
        gone={gone}
      />
    );
  }
  return <ScheduleForm lesson={lesson} assignment={entry?.assignment} />;
}
