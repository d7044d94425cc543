import { classDay } from '../classTime';
import type { Lesson, LessonProgress, VideoAssignment } from '../documents/videos';
import { progressInCurrentVideo } from './progress';

export const STANDINGS = ['notStarted', 'started', 'onTime', 'late'] as const;
export type Standing = (typeof STANDINGS)[number];

type Homework = {
  assignment: Pick<VideoAssignment, 'dueOn'>;
  lesson: Lesson;
  progress: LessonProgress | null;
};

export function standingOn({ assignment, lesson, progress }: Homework, timeZone: string): Standing {
  if (!progress) return 'notStarted';
  const { completedAt, ranges } = progressInCurrentVideo(progress, lesson);
  if (completedAt === null) return ranges.length > 0 ? 'started' : 'notStarted';
  return classDay(completedAt, timeZone) <= assignment.dueOn ? 'onTime' : 'late';
}
