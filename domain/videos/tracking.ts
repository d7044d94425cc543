import { isExpectedToWatch } from '../chat/watchReminder';
import { dueState } from '../currentAssignment';
import type { User } from '../documents/people';
import type { Lesson, LessonProgress, VideoAssignment } from '../documents/videos';
import type { Day } from '../fields';
import { recordId } from '../ids';
import { lessonPercent, progressInCurrentVideo } from './progress';
import { type Standing, standingOn } from './standing';

export const STAGES = ['open', 'scheduled', 'past'] as const;
export type Stage = (typeof STAGES)[number];

export const BOARD_FILTERS = ['all', 'notStarted', 'started', 'done', 'late'] as const;
export type BoardFilter = (typeof BOARD_FILTERS)[number];

export type AssignedLesson = { assignment: VideoAssignment; lesson: Lesson };

/** How one learner stands on one assignment. */
export type TrackingRow = AssignedLesson & {
  id: string;
  learner: User;
  progress: LessonProgress | null;
  percent: number;
  watched: boolean;
  /** Nobody is behind or late on what was due before they joined the class. */
  standing: Standing | 'joinedLater';
};

export type Completion = { watched: number; total: number };

type Records = { learners: User[]; assigned: AssignedLesson[]; progress: LessonProgress[] };
type Calendar = { today: Day; timeZone: string };

/** Each assignment with its lesson, the last due first. */
export function assignedLessons(
  lessons: Lesson[],
  assignments: VideoAssignment[],
): AssignedLesson[] {
  const lessonsById = new Map(lessons.map((lesson) => [lesson.id, lesson]));
  return assignments
    .flatMap((assignment) => {
      const lesson = lessonsById.get(assignment.lessonId);
      return lesson ? [{ assignment, lesson }] : [];
    })
    .sort(
      (first, second) => Date.parse(second.assignment.dueOn) - Date.parse(first.assignment.dueOn),
    );
}

export function stageOf({ assignedOn, dueOn }: VideoAssignment, today: Day): Stage {
  if (assignedOn > today) return 'scheduled';
  return dueOn < today ? 'past' : 'open';
}

/** The term so far: what learners can already see. */
export function givenBy(today: Day, assigned: AssignedLesson[]): AssignedLesson[] {
  return assigned.filter(({ assignment }) => stageOf(assignment, today) !== 'scheduled');
}

/** A row for every learner and assignment, learner by learner. */
export function trackingRows(records: Records, { today, timeZone }: Calendar): TrackingRow[] {
  const progressById = new Map(records.progress.map((record) => [record.id, record]));
  return records.learners.flatMap((learner) =>
    records.assigned.map(({ assignment, lesson }): TrackingRow => {
      const progress = progressById.get(recordId(learner.id, lesson.id)) ?? null;
      const due = dueState(assignment.dueOn, { today, joinedOn: learner.joinedOn });
      const standing = standingOn({ assignment, lesson, progress }, timeZone);
      return {
        id: recordId(learner.id, assignment.id),
        learner,
        assignment,
        lesson,
        progress: progress && progressInCurrentVideo(progress, lesson),
        percent: lessonPercent(progress, lesson),
        watched: progress?.watched ?? false,
        standing: due === 'beforeJoining' ? 'joinedLater' : standing,
      };
    }),
  );
}

/** What was due before a learner joined the class counts on neither side. */
export function completionOf(rows: TrackingRow[]): Completion {
  const owed = rows.filter(({ standing }) => standing !== 'joinedLater');
  return { watched: owed.filter(({ watched }) => watched).length, total: owed.length };
}

export function passesBoardFilter({ standing }: TrackingRow, filter: BoardFilter): boolean {
  if (filter === 'done') return standing === 'onTime' || standing === 'late';
  return filter === 'all' || standing === filter;
}

export function needsReminder({ watched, learner, assignment }: TrackingRow, today: Day): boolean {
  return !watched && isExpectedToWatch(learner, assignment, today);
}

const BEHIND_FIRST: TrackingRow['standing'][] = [
  'notStarted',
  'started',
  'late',
  'onTime',
  'joinedLater',
];

export function behindFirst(first: TrackingRow, second: TrackingRow): number {
  return BEHIND_FIRST.indexOf(first.standing) - BEHIND_FIRST.indexOf(second.standing);
}
