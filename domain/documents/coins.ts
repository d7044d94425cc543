import { z } from 'zod/v3';

import * as field from '../fields';

export const coinEventSchema = z.object({
  id: field.id,
  userId: field.id,
  classId: field.id.nullable(),
  amount: field.count,
  reason: z.enum(['game', 'assignment', 'lesson', 'listening', 'dictation']),
  at: field.instant,
});
export type CoinEvent = z.infer<typeof coinEventSchema>;

/** One for each learner, under their uid. It is all that classmates see of each other. */
export const leaderboardRowSchema = z.object({
  id: field.id,
  classId: field.id.nullable(),
  displayName: field.name,
  coins: field.count,
  reachedAt: field.instant,
  /** The Monday of the latest week in which the learner earned anything. */
  week: field.day,
  weekCoins: field.count,
  weekReachedAt: field.instant,
});
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;
