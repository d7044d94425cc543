import { z } from 'zod/v3';

import * as field from '../fields';

export const lifelineSchema = z.enum(['none', 'audience', 'phone']);
export type Lifeline = z.infer<typeof lifelineSchema>;

export const gameModeSchema = z.enum(['game', 'review']);
export type GameMode = z.infer<typeof gameModeSchema>;

export const sentenceSchema = z.object({
  id: field.id,
  classId: field.id,
  page: field.page,
  text: field.sentence,
  answer: field.option,
  /** Still graded right, so that an edit does not undo a round played offline. */
  pastAnswers: z.array(z.string()),
  distractors: z.tuple([field.option, field.option, field.option]),
  meaningTr: field.sentence,
  imageUrl: field.mediaPath.nullable(),
  deleted: z.boolean(),
});
export type Sentence = z.infer<typeof sentenceSchema>;

export const gameAnswerSchema = z.object({
  id: field.id,
  userId: field.id,
  classId: field.id,
  sentenceId: field.id,
  picked: z.string(),
  correct: z.boolean(),
  lifeline: lifelineSchema,
  mode: gameModeSchema,
  at: field.instant,
});
export type GameAnswer = z.infer<typeof gameAnswerSchema>;

export const wrongWordSchema = z.object({
  id: field.id,
  userId: field.id,
  classId: field.id,
  sentenceId: field.id,
  missCount: field.count,
  lastMissed: field.instant,
  /** Correct answers in a row during Review. */
  streak: field.count,
  cleared: z.boolean(),
  /** Tells the phone which of its unconfirmed answers this record already counts. */
  lastActionId: field.id,
});
export type WrongWord = z.infer<typeof wrongWordSchema>;

export const musicTrackSchema = z.object({
  id: field.id,
  ownerId: field.id,
  title: field.title,
  url: field.mediaPath,
  durationSec: field.count,
  deleted: z.boolean(),
});
export type MusicTrack = z.infer<typeof musicTrackSchema>;
