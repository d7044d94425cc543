import { useIsFocused } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';

import { useClass, useClasses } from '@/contexts/classes';
import { useSession, useUser } from '@/contexts/session';
import type { ActionOf } from '@/domain/actions';
import { type MyVideos, myVideos } from '@/domain/videos/myVideos';
import { progressAfterActions } from '@/domain/videos/progress';
import { derived, type Loadable } from '@/hooks/loadable';
import { useMirror } from '@/hooks/useMirror';

/** The class's lessons with this person's progress, including what has not been sent yet. */
export function useMyVideos(): Loadable<MyVideos> {
  const { id: userId, joinedOn } = useUser();
  const classId = useClass().id;
  const { today, timeZone } = useClasses();
  const lessons = useMirror('lessons', { classId });
  const assignments = useMirror('videoAssignments', { classId });
  const records = useMirror('lessonProgress', { userId });
  const waiting = useWaitingLessonActions();

  const videos = useMemo(() => {
    if (!lessons.data || !assignments.data || !records.data) return undefined;
    const learner = { id: userId, classId };
    const progress = progressAfterActions(records.data, waiting, {
      learner,
      lessons: lessons.data,
    });
    return myVideos(
      { lessons: lessons.data, assignments: assignments.data, progress },
      { today, joinedOn, timeZone },
    );
  }, [
    lessons.data,
    assignments.data,
    records.data,
    waiting,
    userId,
    classId,
    today,
    joinedOn,
    timeZone,
  ]);

  return derived([lessons, assignments, records], videos);
}

function ignoreChanges(): () => void {
  return () => undefined;
}

/** Rests while its screen is covered, so that a playing lesson does not redraw the lists under it. */
function useWaitingLessonActions(): ActionOf<'watch' | 'bookmark'>[] {
  const { state } = useSession().outbox;
  const subscribe = useIsFocused() ? state.subscribe : ignoreChanges;
  const entries = useSyncExternalStore(subscribe, () => state.getState().entries);
  return useMemo(
    () =>
      entries
        .map(({ action }) => action)
        .filter((action) => action.kind === 'watch' || action.kind === 'bookmark'),
    [entries],
  );
}
