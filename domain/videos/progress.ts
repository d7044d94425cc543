import type { ActionOf } from '../actions';
import type { User } from '../documents/people';
import type { Lesson, LessonProgress, PlayedRange, Sitting } from '../documents/videos';
import type { Instant } from '../fields';
import { recordId } from '../ids';
import { percentOf } from '../percent';
import { mergeRanges, playedSeconds, roundToMillisecond } from './ranges';
import { sittingsAfter } from './sittings';

export const WATCHED_PCT = 90;

type Video = Pick<Lesson, 'id' | 'videoUrl' | 'durationSec'>;
type Played = Pick<
  LessonProgress,
  'videoUrl' | 'ranges' | 'sittings' | 'watchedSec' | 'positionSec' | 'lastWatchedAt'
>;
type Subject = { learner: Pick<User, 'id' | 'classId'>; lesson: Video };

/** Whole seconds to play before the lesson counts as watched. */
export function secondsStillNeeded(merged: PlayedRange[], durationSec: number): number {
  const needed = (durationSec * WATCHED_PCT) / 100 - playedSeconds(merged);
  return Math.max(0, Math.ceil(roundToMillisecond(needed)));
}

/** Never rounds up to 90 while the lesson is still unwatched. */
export function playedPercent(merged: PlayedRange[], durationSec: number): number {
  const percent = percentOf(playedSeconds(merged), durationSec);
  return secondsStillNeeded(merged, durationSec) > 0 ? Math.min(percent, WATCHED_PCT - 1) : percent;
}

function nothingPlayedIn({ videoUrl }: Video): Played {
  return { videoUrl, ranges: [], sittings: [], watchedSec: 0, positionSec: 0, lastWatchedAt: null };
}

/** Replacing the video forgets what was played in the old one, but not that it was watched. */
export function progressInCurrentVideo(progress: LessonProgress, lesson: Video): LessonProgress {
  if (progress.videoUrl === lesson.videoUrl) return progress;
  return { ...progress, ...nothingPlayedIn(lesson) };
}

export function lessonPercent(progress: LessonProgress | null, lesson: Video): number {
  if (!progress) return 0;
  const { ranges, watched } = progressInCurrentVideo(progress, lesson);
  const percent = Math.min(playedPercent(ranges, lesson.durationSec), 100);
  return watched ? Math.max(percent, WATCHED_PCT) : percent;
}

function newProgress({ learner, lesson }: Subject): LessonProgress {
  return {
    id: recordId(learner.id, lesson.id),
    userId: learner.id,
    classId: learner.classId,
    lessonId: lesson.id,
    ...nothingPlayedIn(lesson),
    watched: false,
    completedAt: null,
    saved: false,
    savedChangedAt: null,
  };
}

/** A phone that reports late can show that the lesson was finished before `completedBy`. */
function earliestCompletion(
  sittings: Sitting[],
  durationSec: number,
  completedBy: Instant,
): Instant {
  let played: PlayedRange[] = [];
  for (const { at, ranges } of sittings) {
    played = mergeRanges([...played, ...ranges], durationSec);
    if (secondsStillNeeded(played, durationSec) === 0) return Math.min(at, completedBy);
  }
  return completedBy;
}

/** A watch of a video that has since been replaced returns `progress` itself. */
export function progressAfterWatch(
  progress: LessonProgress | null,
  watch: ActionOf<'watch'>,
  subject: Subject,
): LessonProgress | null {
  const { videoUrl, durationSec } = subject.lesson;
  if (watch.videoUrl !== videoUrl) return progress;

  const before = progressInCurrentVideo(progress ?? newProgress(subject), subject.lesson);
  const ranges = mergeRanges([...before.ranges, ...watch.ranges], durationSec);
  const lastWatchedAt = Math.max(watch.at, before.lastWatchedAt ?? watch.at);
  const isLatest = watch.at === lastWatchedAt;
  const sittings = sittingsAfter(before.sittings, watch, durationSec);
  const watched = before.watched || secondsStillNeeded(ranges, durationSec) === 0;
  const completedBy = before.completedAt ?? lastWatchedAt;
  return {
    ...before,
    ranges,
    sittings,
    watchedSec: Math.floor(playedSeconds(ranges)),
    positionSec: isLatest ? Math.min(watch.positionSec, durationSec) : before.positionSec,
    lastWatchedAt,
    watched,
    completedAt: watched ? earliestCompletion(sittings, durationSec, completedBy) : null,
  };
}

export function progressAfterBookmark(
  progress: LessonProgress | null,
  bookmark: ActionOf<'bookmark'>,
  subject: Subject,
): LessonProgress {
  const before = progress ?? newProgress(subject);
  if (before.savedChangedAt !== null && bookmark.at < before.savedChangedAt) return before;
  return { ...before, saved: bookmark.saved, savedChangedAt: bookmark.at };
}

/** A learner's records as they will stand once the server has taken these actions. */
export function progressAfterActions(
  records: LessonProgress[],
  actions: ActionOf<'watch' | 'bookmark'>[],
  { learner, lessons }: { learner: Subject['learner']; lessons: Video[] },
): LessonProgress[] {
  const lessonsById = new Map(lessons.map((lesson) => [lesson.id, lesson]));
  const byLesson = new Map(records.map((record) => [record.lessonId, record]));
  for (const action of actions) {
    const lesson = lessonsById.get(action.lessonId);
    if (!lesson) continue;
    const after = progressAfterAction(byLesson.get(lesson.id) ?? null, action, { learner, lesson });
    if (after) byLesson.set(lesson.id, after);
  }
  return [...byLesson.values()];
}

export function progressAfterAction(
  progress: LessonProgress | null,
  action: ActionOf<'watch' | 'bookmark'>,
  subject: Subject,
): LessonProgress | null {
  return action.kind === 'watch'
    ? progressAfterWatch(progress, action, subject)
    : progressAfterBookmark(progress, action, subject);
}
