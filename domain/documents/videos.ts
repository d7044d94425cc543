import { z } from 'zod/v3';

import * as field from '../fields';
import { LIMITS } from '../limits';

export const TOPICS = ['grammar', 'vocabulary'] as const;

export const secondsSchema = z.number().finite().min(0);

export const playedRangeSchema = z.object({ from: secondsSchema, to: secondsSchema });
export type PlayedRange = z.infer<typeof playedRangeSchema>;

const sittingSchema = z.object({ at: field.instant, ranges: z.array(playedRangeSchema) });
export type Sitting = z.infer<typeof sittingSchema>;

export const lessonSchema = z.object({
  id: field.id,
  classId: field.id,
  title: field.title,
  topic: z.enum(TOPICS),
  videoUrl: field.mediaPath,
  thumbUrl: field.mediaPath.nullable(),
  durationSec: z.number().int().min(1),
  notes: z.string().max(LIMITS.notesCharacters),
  publishedAt: field.instant,
  deleted: z.boolean(),
});
export type Lesson = z.infer<typeof lessonSchema>;

export const videoAssignmentSchema = z.object({
  id: field.id,
  lessonId: field.id,
  classId: field.id,
  assignedOn: field.day,
  dueOn: field.day,
  isFriday: z.boolean(),
  /** Written by the server when the teacher reminds those who have not finished. */
  remindedOn: field.day.nullable(),
  deleted: z.boolean(),
});
export type VideoAssignment = z.infer<typeof videoAssignmentSchema>;

export const lessonProgressSchema = z.object({
  id: field.id,
  userId: field.id,
  /** The learner's present class: progress follows them. */
  classId: field.id.nullable(),
  lessonId: field.id,
  /** The video that `ranges` and `positionSec` were played in. */
  videoUrl: field.mediaPath,
  ranges: z.array(playedRangeSchema),
  /** The same seconds by when they were played, which dates the completion. */
  sittings: z.array(sittingSchema).default([]),
  watchedSec: field.count,
  positionSec: secondsSchema,
  lastWatchedAt: field.instant.nullable(),
  watched: z.boolean(),
  completedAt: field.instant.nullable(),
  saved: z.boolean(),
  savedChangedAt: field.instant.nullable(),
});
export type LessonProgress = z.infer<typeof lessonProgressSchema>;
