import { z } from 'zod/v3';

import { dictationItemSchema } from '../documents/practice';
import { LIMITS } from '../limits';
import { splitWords } from '../typed-text/splitWords';

export const wordingSchema = dictationItemSchema.shape.transcript
  .refine((text) => splitWords(text).length > 0, { params: { problem: 'noWords' } })
  .refine((text) => splitWords(text).length <= LIMITS.transcriptWords, {
    params: { problem: 'tooManyWords' },
  });

const wordingRowSchema = z.object({ text: wordingSchema }).transform(({ text }) => text);

export const dictationFormSchema = dictationItemSchema.pick({ level: true }).extend({
  transcript: wordingSchema,
  otherWordings: z.array(wordingRowSchema).max(LIMITS.otherWordings),
});
