import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { ScreenProps } from '@/app/navigation/stack';
import { Header, IconButton, Screen, Scroll } from '@/components/ui';
import { useSession, useUser } from '@/contexts/session';
import type { VideoRow } from '@/domain/videos/myVideos';
import { useShowError } from '@/hooks/useErrors';
import { useOnline } from '@/hooks/useOnline';

import { LessonNotes } from './LessonNotes';
import { MissingLesson } from './MissingLesson';
import { CompletionCard } from './player/CompletionCard';
import { Controls } from './player/Controls';
import { Stage } from './player/Stage';
import { useLessonPlayer } from './player/useLessonPlayer';
import { useMyVideos } from './useMyVideos';

export function LessonScreen({ route }: ScreenProps<'Lesson'>): ReactElement {
  const { lessonId } = route.params;
  const videos = useMyVideos();
  const row = videos.data?.lessons.find(({ lesson }) => lesson.id === lessonId);
  if (!row) return <MissingLesson lessonId={lessonId} videos={videos} />;
  return <OpenLesson key={`${row.lesson.id}/${row.lesson.videoUrl}`} row={row} />;
}

function OpenLesson({ row }: { row: VideoRow }): ReactElement {
  const isLearner = useUser().role === 'learner';
  const player = useLessonPlayer(row, { tracked: isLearner });
  const hasFailed = useStore(player.state, ({ phase }) => phase === 'failed');
  const canPlay = useOnline() || !hasFailed;
  return (
    <Screen
      header={<Header title={row.lesson.title}>{isLearner && <Bookmark row={row} />}</Header>}
    >
      <Stage player={player} />
      <Scroll>
        {canPlay && <Controls player={player} />}
        {canPlay && isLearner && <CompletionCard player={player} row={row} />}
        <LessonNotes lesson={row.lesson} />
      </Scroll>
    </Screen>
  );
}

function Bookmark({ row: { lesson, saved, progress } }: { row: VideoRow }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const showError = useShowError();

  function toggle(): void {
    const bookmark = { kind: 'bookmark', lessonId: lesson.id, saved: !saved } as const;
    outbox.add(bookmark, { after: progress?.savedChangedAt }).catch(showError);
  }

  return (
    <IconButton
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      label={t(saved ? 'videos.unsave' : 'videos.save')}
      onPress={toggle}
    />
  );
}
