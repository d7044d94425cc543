import { type QueryConstraint, where } from 'firebase/firestore';
import { useEffect, useMemo } from 'react';

import { useClass, useClasses } from '@/contexts/classes';
import { useSession } from '@/contexts/session';
import type { User } from '@/domain/documents/people';
import type { Lesson, LessonProgress } from '@/domain/documents/videos';
import {
  type AssignedLesson,
  behindFirst,
  completionOf,
  givenBy,
  type TrackingRow,
  trackingRows,
} from '@/domain/videos/tracking';
import { derived, type Loadable } from '@/hooks/loadable';
import { useClassLearners } from '@/hooks/useClassLearners';
import { useFetched } from '@/hooks/useFetched';
import { useLive } from '@/hooks/useLive';
import type { Database } from '@/services/database';
import { refusalOf } from '@/services/errors';

import { useClassVideos } from '../lessons/useClassVideos';
import { completionKey } from './useCompletion';

function progressIn(lesson: Lesson): QueryConstraint[] {
  return [where('classId', '==', lesson.classId), where('lessonId', '==', lesson.id)];
}

/** Every learner of the class on one assignment, live, those who are behind first. */
export function useBoard({ assignment, lesson }: AssignedLesson): Loadable<TrackingRow[]> {
  const { queryClient } = useSession();
  const calendar = useClasses();
  const learners = useClassLearners();
  const progress = useLive<LessonProgress[]>(
    ['lessonProgress', 'inLesson', lesson.id],
    (database, watcher) => database.watchList('lessonProgress', progressIn(lesson), watcher),
  );
  const rows = useMemo(() => {
    if (!learners.data || !progress.data) return undefined;
    const records = {
      learners: learners.data,
      assigned: [{ assignment, lesson }],
      progress: progress.data,
    };
    return trackingRows(records, calendar).sort(behindFirst);
  }, [assignment, lesson, learners.data, progress.data, calendar]);

  // Keeps the list of assignments in step with the board.
  useEffect(() => {
    if (rows) queryClient.setQueryData(completionKey(assignment), completionOf(rows));
  }, [assignment, queryClient, rows]);

  return derived([learners, progress], rows);
}

/** The rules refuse the teacher a learner who has left her classes or deleted their account. */
async function findLearner(database: Database, learnerId: string): Promise<User | null> {
  try {
    return await database.get('users', learnerId);
  } catch (error) {
    if (refusalOf(error) === 'notAllowed') return null;
    throw error;
  }
}

/** One learner on every assignment of the term. Null when they are not in the class. */
export function useVideoHistory(
  learnerId: string,
): Loadable<{ learner: User; rows: TrackingRow[] } | null> {
  const calendar = useClasses();
  const classId = useClass().id;
  const videos = useClassVideos();
  const found = useFetched(['users', 'forVideoHistory', learnerId], (database) =>
    findLearner(database, learnerId),
  );
  const progress = useFetched(['lessonProgress', 'history', classId, learnerId], (database) =>
    database.list('lessonProgress', [
      where('classId', '==', classId),
      where('userId', '==', learnerId),
    ]),
  );

  const sources = [videos, found, progress];
  const learner = found.data;
  if (!videos.data || !progress.data || learner === undefined)
    return derived<null>(sources, undefined);
  if (learner?.classId !== classId) return derived(sources, null);
  const assigned = givenBy(calendar.today, videos.data.assigned);
  const rows = trackingRows({ learners: [learner], assigned, progress: progress.data }, calendar);
  return derived(sources, { learner, rows });
}

/** Gives a function that reads the whole class's term, which only an export needs. */
export function useReadTerm(assigned: AssignedLesson[]): () => Promise<TrackingRow[]> {
  const { database } = useSession();
  const calendar = useClasses();
  const classId = useClass().id;
  return async () => {
    const given = givenBy(calendar.today, assigned);
    const inClass = [where('classId', '==', classId)];
    const [learners, progress] = await Promise.all([
      database.list('users', inClass),
      database.list('lessonProgress', inClass),
    ]);
    return trackingRows({ learners, assigned: given, progress }, calendar);
  };
}
