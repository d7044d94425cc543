import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { ScreenProps } from '@/app/navigation/stack';
import { Header, IconButton, Screen, Scroll } from '@/components/ui';
import { useClass } from '@/contexts/classes';
import { useSession, useUser } from '@/contexts/session';
import type { VideoRow } from '@/domain/videos/myVideos';
import type { Loadable } from '@/hooks/loadable';
import { useShowError } from '@/hooks/useErrors';
import { useFetched } from '@/hooks/useFetched';
import { useOnline } from '@/hooks/useOnline';
import { catchUp } from '@/services/queries';

import { LessonNotes } from './LessonNotes';
import { MissingScreen } from './MissingScreen';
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

/** A reminder can name a lesson newer than the phone's copy, so only the server can call it gone. */
function MissingLesson({
  lessonId,
  videos,
}: {
  lessonId: string;
  videos: Loadable<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const classId = useClass().id;
  const check = useFetched(['lessons', 'missing', lessonId], () =>
    catchUp(session, 'lessons', { classId }).then(() => null),
  );
  const from = videos.data ? check : videos;
  return <MissingScreen title={t('videos.lesson')} from={from} gone={t('videos.gone')} />;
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
