import type { Control } from 'react-hook-form';
import { z } from 'zod/v3';

import { mediaSourceSchema } from '@/components/form';
import type { Sentence } from '@/domain/documents/wordGame';
import * as field from '@/domain/fields';
import { refuseRepeatedOptions, sentenceFieldsSchema } from '@/domain/sentences/sentenceForm';

/** A sentence's own rules, with the page as typed and a picture that may still be on the phone. */
export const editorSchema = sentenceFieldsSchema
  .extend({
    page: z.string().trim().min(1).transform(Number).pipe(field.page),
    imageUrl: mediaSourceSchema.nullable(),
  })
  .superRefine(refuseRepeatedOptions);

type Typed = z.input<typeof editorSchema>;
export type Checked = z.output<typeof editorSchema>;
export type EditorControl = Control<Typed, unknown, Checked>;

export function formOf({ page, text, answer, distractors, meaningTr, imageUrl }: Sentence): Typed {
  return { page: String(page), text, answer, distractors, meaningTr, imageUrl };
}

export function emptyForm(page: number | undefined): Typed {
  return {
    page: String(page ?? ''),
    text: '',
    answer: '',
    distractors: ['', '', ''],
    meaningTr: '',
    imageUrl: null,
  };
}
