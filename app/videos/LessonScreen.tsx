import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { Header, IconButton, Screen, Scroll } from '@/components/ui';
import { useSession, useUser } from '@/contexts/session';
import type { VideoRow } from '@/domain/videos/myVideos';
import { useShowError } from '@/hooks/useErrors';

import { LessonNotes } from './LessonNotes';
import { MissingScreen } from './MissingScreen';
import { CompletionCard } from './player/CompletionCard';
import { Controls } from './player/Controls';
import { Stage } from './player/Stage';
import { useLessonPlayer } from './player/useLessonPlayer';
import { useMyVideos } from './useMyVideos';

export function LessonScreen({ route }: ScreenProps<'Lesson'>): ReactElement {
  const { t } = useTranslation();
  const videos = useMyVideos();
  const row = videos.data?.lessons.find(({ lesson }) => lesson.id === route.params.lessonId);
  if (!row)
    return <MissingScreen title={t('videos.lesson')} from={videos} gone={t('videos.gone')} />;
  return <OpenLesson key={`${row.lesson.id}/${row.lesson.videoUrl}`} row={row} />;
}

function OpenLesson({ row }: { row: VideoRow }): ReactElement {
  const isLearner = useUser().role === 'learner';
  const player = useLessonPlayer(row, { tracked: isLearner });
  return (
    <Screen
      header={<Header title={row.lesson.title}>{isLearner && <Bookmark row={row} />}</Header>}
    >
      <Stage player={player} />
      <Scroll>
        <Controls player={player} />
        {isLearner && <CompletionCard player={player} row={row} />}
        <LessonNotes lesson={row.lesson} />
      </Scroll>
    </Screen>
  );
}

function Bookmark({ row: { lesson, saved } }: { row: VideoRow }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const showError = useShowError();
  return (
    <IconButton
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      label={t(saved ? 'videos.unsave' : 'videos.save')}
      onPress={() =>
        outbox.add({ kind: 'bookmark', lessonId: lesson.id, saved: !saved }).catch(showError)
      }
    />
  );
}
