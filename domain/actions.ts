import { z } from 'zod/v3';

import { answersSchema } from './documents/study';
import { playedRangeSchema, secondsSchema } from './documents/videos';
import { gameModeSchema, lifelineSchema } from './documents/wordGame';
import * as field from './fields';
import { LIMITS } from './limits';

export const QUESTIONS_IN_ROUND = 10;
const MOST_RANGES_IN_ACTION = 100;

const stamped = z.object({ id: field.id.max(64), at: field.instant });

/** What a learner did. It never holds a score or an amount: the server works those out. */
export const actionSchema = z.discriminatedUnion('kind', [
  stamped.extend({
    kind: z.literal('answer'),
    mode: gameModeSchema,
    roundId: field.id.max(64),
    slot: field.count.max(QUESTIONS_IN_ROUND - 1),
    sentenceId: field.id,
    picked: field.option,
    /** The answer in the phone's copy of the sentence, which may be from before an edit. */
    heldAnswer: field.option.optional(),
    lifeline: lifelineSchema,
  }),
  stamped.extend({
    kind: z.literal('watch'),
    lessonId: field.id,
    videoUrl: field.mediaPath,
    ranges: z.array(playedRangeSchema).max(MOST_RANGES_IN_ACTION),
    positionSec: secondsSchema,
  }),
  stamped.extend({ kind: z.literal('bookmark'), lessonId: field.id, saved: z.boolean() }),
  stamped.extend({
    kind: z.literal('dictation'),
    itemId: field.id,
    typed: z.string().max(LIMITS.typedCharacters),
  }),
  stamped.extend({ kind: z.literal('listening'), itemId: field.id, answers: answersSchema }),
  stamped.extend({ kind: z.literal('draft'), assignmentId: field.id, answers: answersSchema }),
]);

export type Action = z.infer<typeof actionSchema>;
export type ActionOf<Kind extends Action['kind']> = Extract<Action, { kind: Kind }>;

/** An action before the outbox gives it its id and time. */
export type NewAction = {
  [Kind in Action['kind']]: Omit<ActionOf<Kind>, 'id' | 'at'>;
}[Action['kind']];
