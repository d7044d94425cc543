import type { ActionOf } from '@/domain/actions';
import { addDays, WEEKDAY, weekdayOf } from '@/domain/classTime';
import { COINS_FOR_LESSON, lessonRewardId, type Reward } from '@/domain/coins/rewards';
import type {
  Lesson,
  LessonProgress,
  PlayedRange,
  VideoAssignment,
} from '@/domain/documents/videos';
import type { Day, Instant } from '@/domain/fields';
import { progressAfterBookmark, progressAfterWatch } from '@/domain/videos/progress';

import { dayFromToday, studyTime } from '../calendar';
import { CLASS_ID, type SampleLearner } from '../content/people';

const HABITS = ['onTime', 'late', 'skipped', 'skimmed'] as const;
type Habit = (typeof HABITS)[number];

/** What each habit plays, as shares of the lesson's length. */
const PLAYED: Record<Habit, PlayedRange[]> = {
  onTime: [{ from: 0, to: 1 }],
  late: [{ from: 0, to: 1 }],
  skipped: [
    { from: 0, to: 0.47 },
    { from: 0.59, to: 0.74 },
  ],
  skimmed: [
    { from: 0, to: 0.07 },
    { from: 0.9, to: 1 },
  ],
};

const KEEN = ['irem', 'zeynep', 'mert', 'gizem', 'busra'];

/** Who watched each assigned lesson, and how. The rest have not started. */
const VIEWERS: Record<string, Partial<Record<Habit, string[]>>> = {
  greetings: {
    onTime: [...KEEN, 'elif', 'emre', 'omer', 'cagla', 'hakan', 'sule', 'yusuf'],
    late: ['can', 'burak'],
  },
  'there-is-there-are': {
    onTime: [...KEEN, 'cagla', 'omer'],
    late: ['emre', 'sule'],
    skipped: ['hakan'],
    skimmed: ['can'],
  },
  'at-the-market': { onTime: [...KEEN, 'elif', 'emre', 'cagla'], skipped: ['omer', 'yusuf'] },
  'daily-routines': { onTime: [...KEEN, 'sule'], skipped: ['elif', 'emre'], skimmed: ['can'] },
};

const BOOKMARKED_LESSON_ID = 'at-the-market';

function fridayBefore(day: Day): Day {
  const yesterday = addDays(day, -1);
  return weekdayOf(yesterday) === WEEKDAY.friday ? yesterday : fridayBefore(yesterday);
}

export function buildVideoAssignments(now: Instant): VideoAssignment[] {
  const friday = fridayBefore(dayFromToday(0, now));
  return [
    { lessonId: 'greetings', assignedOn: dayFromToday(-30, now), days: 5, isFriday: false },
    { lessonId: 'there-is-there-are', assignedOn: fridayBefore(friday), days: 3, isFriday: true },
    { lessonId: 'at-the-market', assignedOn: friday, days: 3, isFriday: true },
    { lessonId: 'daily-routines', assignedOn: dayFromToday(-2, now), days: 4, isFriday: false },
  ].map(({ days, ...assignment }) => ({
    ...assignment,
    id: `watch-${assignment.lessonId}`,
    classId: CLASS_ID,
    dueOn: addDays(assignment.assignedOn, days),
    remindedOn: null,
    deleted: false,
  }));
}

function progressIn(lesson: Lesson, learner: SampleLearner, now: Instant): LessonProgress | null {
  const { id: lessonId, videoUrl, durationSec } = lesson;
  const assignment = buildVideoAssignments(now).find((each) => each.lessonId === lessonId);
  const habit = HABITS.find((each) => VIEWERS[lessonId]?.[each]?.includes(learner.id));
  if (!assignment || !habit) return null;

  const day = addDays(habit === 'late' ? assignment.dueOn : assignment.assignedOn, 1);
  const action = { id: assignment.id, at: studyTime(learner, day, now), lessonId };
  const ranges = PLAYED[habit].map(({ from, to }) => ({
    from: Math.round(from * durationSec),
    to: Math.round(to * durationSec),
  }));
  const positionSec = ranges.at(-1)?.to ?? 0;
  const watch: ActionOf<'watch'> = { ...action, kind: 'watch', videoUrl, ranges, positionSec };
  const subject = { learner: { id: learner.id, classId: CLASS_ID }, lesson };
  const progress = progressAfterWatch(null, watch, subject);
  if (lessonId !== BOOKMARKED_LESSON_ID) return progress;
  return progressAfterBookmark(progress, { ...action, kind: 'bookmark', saved: true }, subject);
}

export function videoHistory(
  learner: SampleLearner,
  lessons: Lesson[],
  now: Instant,
): { lessonProgress: LessonProgress[]; rewards: Reward[] } {
  const lessonProgress = lessons.flatMap((lesson) => progressIn(lesson, learner, now) ?? []);
  const rewards = lessonProgress.flatMap(({ lessonId, completedAt }): Reward[] => {
    if (completedAt === null) return [];
    const id = lessonRewardId(learner.id, lessonId);
    return [{ id, amount: COINS_FOR_LESSON, reason: 'lesson', at: completedAt }];
  });
  return { lessonProgress, rewards };
}
