import {
  currentAssignment,
  dueState,
  type DueState,
  type LearnerCalendar,
} from '../currentAssignment';
import type { Lesson, LessonProgress, VideoAssignment } from '../documents/videos';
import { searchFor } from '../names';
import { lessonPercent, progressInCurrentVideo } from './progress';
import { standingOn } from './standing';

export const VIDEO_FILTERS = ['all', 'unwatched', 'saved'] as const;
export type VideoFilter = (typeof VIDEO_FILTERS)[number];

const FINISHED_FRIDAYS_SHOWN = 2;

export type VideoRow = {
  lesson: Lesson;
  assignment: VideoAssignment | null;
  progress: LessonProgress | null;
  percent: number;
  watched: boolean;
  saved: boolean;
  /** Null when the lesson is not assigned, or is already watched. */
  due: DueState | null;
  /** Watched, but after the due day. */
  late: boolean;
};
export type AssignedRow = VideoRow & { assignment: VideoAssignment };

export type MyVideos = {
  current: AssignedRow | null;
  otherUnfinished: AssignedRow[];
  friday: AssignedRow[];
  /** Finished Friday assignments that wait behind "Show all". */
  olderFriday: AssignedRow[];
  lessons: VideoRow[];
};

type Course = { lessons: Lesson[]; assignments: VideoAssignment[]; progress: LessonProgress[] };
type Calendar = LearnerCalendar & { timeZone: string };

function lessonRows({ lessons, progress }: Course): VideoRow[] {
  const progressByLesson = new Map(progress.map((record) => [record.lessonId, record]));
  return lessons
    .filter(({ deleted }) => !deleted)
    .sort((first, second) => second.publishedAt - first.publishedAt)
    .map((lesson) => {
      const record = progressByLesson.get(lesson.id) ?? null;
      return {
        lesson,
        assignment: null,
        progress: record && progressInCurrentVideo(record, lesson),
        percent: lessonPercent(record, lesson),
        watched: record?.watched ?? false,
        saved: record?.saved ?? false,
        due: null,
        late: false,
      };
    });
}

function withAssignment(
  row: VideoRow,
  assignment: VideoAssignment,
  calendar: Calendar,
): AssignedRow {
  const due = dueState(assignment.dueOn, calendar);
  const standing = standingOn({ ...row, assignment }, calendar.timeZone);
  const late = standing === 'late' && due !== 'beforeJoining';
  return { ...row, assignment, due: row.watched ? null : due, late };
}

function lastFinishedFirst(first: VideoRow, second: VideoRow): number {
  return (second.progress?.completedAt ?? 0) - (first.progress?.completedAt ?? 0);
}

function canBeOnTime({ due }: VideoRow): boolean {
  return due === 'upcoming' || due === 'dueToday';
}

/** A lesson that was assigned twice shows the next due day that can be met, or else the last. */
function withNextAssignment(row: VideoRow, soonestFirst: AssignedRow[]): VideoRow {
  const own = soonestFirst.filter(({ lesson }) => lesson.id === row.lesson.id);
  return own.find(canBeOnTime) ?? own.at(-1) ?? row;
}

/** The sections of My Videos. */
export function myVideos(course: Course, calendar: Calendar): MyVideos {
  const rows = new Map(lessonRows(course).map((row) => [row.lesson.id, row]));
  const assigned = course.assignments
    .filter(({ deleted, assignedOn }) => !deleted && assignedOn <= calendar.today)
    .sort((first, second) => Date.parse(first.dueOn) - Date.parse(second.dueOn))
    .flatMap((assignment) => {
      const row = rows.get(assignment.lessonId);
      return row ? [withAssignment(row, assignment, calendar)] : [];
    });

  const agenda = currentAssignment(
    assigned.map((row) => ({ row, dueOn: row.assignment.dueOn, finished: row.watched })),
    calendar,
  );
  const fridays = assigned.filter(({ assignment }) => assignment.isFriday).reverse();
  const unfinishedFridays = fridays.filter(({ watched }) => !watched);
  const finishedFridays = fridays.filter(({ watched }) => watched).sort(lastFinishedFirst);
  return {
    current: agenda.current?.row ?? null,
    otherUnfinished: agenda.otherUnfinished.map(({ row }) => row),
    friday: [...unfinishedFridays, ...finishedFridays.slice(0, FINISHED_FRIDAYS_SHOWN)],
    olderFriday: finishedFridays.slice(FINISHED_FRIDAYS_SHOWN),
    lessons: [...rows.values()].map((row) => withNextAssignment(row, assigned)),
  };
}

function passesFilter({ watched, saved }: VideoRow, filter: VideoFilter): boolean {
  if (filter === 'unwatched') return !watched;
  return filter === 'all' || saved;
}

/** Each matching lesson once, with unfinished assignments first. */
export function findVideos(videos: MyVideos, filter: VideoFilter, typed: string): VideoRow[] {
  const { current, otherUnfinished, lessons } = videos;
  const pressing = current && !current.watched ? [current, ...otherUnfinished] : [];
  const matches = searchFor(typed);
  const rows = new Map<string, VideoRow>();
  for (const row of [...pressing, ...lessons]) {
    if (!rows.has(row.lesson.id)) rows.set(row.lesson.id, row);
  }
  return [...rows.values()].filter((row) => passesFilter(row, filter) && matches(row.lesson.title));
}

/** The unfinished lesson that was played last. */
export function keepWatching(rows: VideoRow[]): VideoRow | null {
  const playedAt = ({ progress }: VideoRow): number => progress?.lastWatchedAt ?? 0;
  const started = rows.filter(({ watched, percent }) => !watched && percent > 0);
  return started.sort((first, second) => playedAt(second) - playedAt(first))[0] ?? null;
}
