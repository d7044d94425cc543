import { type QueryConstraint, where } from 'firebase/firestore';

import { useClasses } from '@/contexts/classes';
import type { VideoAssignment } from '@/domain/documents/videos';
import { type Completion, stageOf } from '@/domain/videos/tracking';
import { type DataKey, useFetched } from '@/hooks/useFetched';
import type { Database } from '@/services/database';

/** The most values that Firestore takes in an `in` filter. */
const IDS_IN_FILTER = 30;

export function completionKey({ id, dueOn }: VideoAssignment): DataKey {
  return ['lessonProgress', 'completion', id, dueOn];
}

function countWatched(
  database: Database,
  { classId, lessonId }: VideoAssignment,
  ...among: QueryConstraint[]
): Promise<number> {
  return database.count('lessonProgress', [
    where('classId', '==', classId),
    where('lessonId', '==', lessonId),
    where('watched', '==', true),
    ...among,
  ]);
}

async function countLatecomers(
  database: Database,
  assignment: VideoAssignment,
): Promise<Completion> {
  const latecomers = await database.list('users', [
    where('classId', '==', assignment.classId),
    where('joinedOn', '>', assignment.dueOn),
  ]);
  let watched = 0;
  for (let start = 0; start < latecomers.length; start += IDS_IN_FILTER) {
    const ids = latecomers.slice(start, start + IDS_IN_FILTER).map(({ id }) => id);
    watched += await countWatched(database, assignment, where('userId', 'in', ids));
  }
  return { watched, total: latecomers.length };
}

/** The board's figure, counted by the server so that a row does not read the whole class. */
export function useCompletion(assignment: VideoAssignment): Completion | undefined {
  const isPast = stageOf(assignment, useClasses().today) === 'past';

  async function count(database: Database): Promise<Completion> {
    const [watched, classSize, latecomers] = await Promise.all([
      countWatched(database, assignment),
      database.count('users', [where('classId', '==', assignment.classId)]),
      isPast ? countLatecomers(database, assignment) : { watched: 0, total: 0 },
    ]);
    return { watched: watched - latecomers.watched, total: classSize - latecomers.total };
  }

  return useFetched(completionKey(assignment), count, { keep: true }).data;
}
