import { useMemo } from 'react';

import { useClass, useClasses } from '@/contexts/classes';
import { useUser } from '@/contexts/session';
import { type MyVideos, myVideos } from '@/domain/videos/myVideos';
import { progressAfterActions } from '@/domain/videos/progress';
import { derived, type Loadable } from '@/hooks/loadable';
import { useMirror } from '@/hooks/useMirror';
import { useWaitingActions } from '@/hooks/useOutbox';

/** The class's lessons with this person's progress, including what has not been sent yet. */
export function useMyVideos(): Loadable<MyVideos> {
  const { id: userId, joinedOn } = useUser();
  const classId = useClass().id;
  const { today, timeZone } = useClasses();
  const lessons = useMirror('lessons', { classId });
  const assignments = useMirror('videoAssignments', { classId });
  const records = useMirror('lessonProgress', { userId });
  const waiting = useWaitingActions('watch', 'bookmark');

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
