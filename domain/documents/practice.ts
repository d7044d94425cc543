import { z } from 'zod/v3';

import * as field from '../fields';
import { LIMITS } from '../limits';

const clipSchema = z.object({
  id: field.id,
  ownerId: field.id,
  level: field.level,
  audioUrl: field.mediaPath,
  durationSec: field.count,
  createdAt: field.instant,
  deleted: z.boolean(),
});
export type Clip = z.infer<typeof clipSchema>;
export type ClipCollection = 'dictationItems' | 'listeningItems';

const wording = z.string().trim().min(1).max(LIMITS.typedCharacters);

/** It has no title, which could give the transcript away. */
export const dictationItemSchema = clipSchema.extend({
  transcript: wording,
  otherWordings: z.array(wording).max(LIMITS.otherWordings),
});
export type DictationItem = z.infer<typeof dictationItemSchema>;

export const listeningQuestionSchema = z.object({
  id: field.id,
  prompt: field.sentence,
  options: z.array(field.option).min(2).max(4),
  answer: field.option,
});
export type ListeningQuestion = z.infer<typeof listeningQuestionSchema>;

export const listeningItemSchema = clipSchema.extend({
  title: field.title,
  questions: z.array(listeningQuestionSchema).min(1).max(LIMITS.questions),
});
export type ListeningItem = z.infer<typeof listeningItemSchema>;

export const practiceResultSchema = z.object({
  id: field.id,
  userId: field.id,
  classId: field.id.nullable(),
  kind: z.enum(['listening', 'dictation']),
  itemId: field.id,
  accuracyPct: field.percentage,
  /** What was typed in a dictation; null for listening. */
  typed: z.string().nullable(),
  /** The class day that it counts for. */
  day: field.day,
  at: field.instant,
});
export type PracticeResult = z.infer<typeof practiceResultSchema>;
