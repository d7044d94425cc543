import { z } from 'zod/v3';

import { sentenceSchema } from '../documents/wordGame';
import * as field from '../fields';
import { countGaps, normaliseGaps } from './gap';

const gapSentence = field.sentence.transform((text, context) => {
  const gaps = countGaps(text);
  if (gaps !== 1) {
    context.addIssue({ code: 'custom', params: { problem: gaps === 0 ? 'noGap' : 'manyGaps' } });
  }
  return normaliseGaps(text);
});

/** `'İ'.toLowerCase()` keeps its dot as a second character. */
export function withoutCase(text: string): string {
  return text.replace(/İ/g, 'i').toLowerCase();
}

export const sentenceFieldsSchema = sentenceSchema
  .pick({
    page: true,
    text: true,
    answer: true,
    distractors: true,
    meaningTr: true,
    imageUrl: true,
  })
  .extend({ text: gapSentence });
export type SentenceForm = z.infer<typeof sentenceFieldsSchema>;

export function refuseRepeatedOptions(
  { answer, distractors }: Pick<SentenceForm, 'answer' | 'distractors'>,
  context: z.RefinementCtx,
): void {
  const earlier = [withoutCase(answer)];
  distractors.map(withoutCase).forEach((option, index) => {
    if (option !== '' && earlier.includes(option)) {
      const path = ['distractors', index];
      context.addIssue({ code: 'custom', path, params: { problem: 'repeatedOption' } });
    }
    earlier.push(option);
  });
}

/** What the teacher gives for a sentence, in the editor or as a row of an import. */
export const sentenceFormSchema = sentenceFieldsSchema.superRefine(refuseRepeatedOptions);
