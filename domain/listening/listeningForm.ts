import { z } from 'zod/v3';

import { FEWEST_OPTIONS, OPTION_LETTERS } from '../choices';
import {
  listeningItemSchema,
  type ListeningQuestion,
  listeningQuestionSchema,
} from '../documents/practice';
import { LIMITS } from '../limits';

/** The form always has four boxes for options, and those left empty are dropped. */
const questionFieldsSchema = listeningQuestionSchema.pick({ id: true, prompt: true }).extend({
  options: z.array(z.string().trim().max(LIMITS.optionCharacters)),
  answerLetter: z.string(),
});
export type QuestionFields = z.infer<typeof questionFieldsSchema>;

function questionOf({ id, prompt, options, answerLetter }: QuestionFields): ListeningQuestion {
  const answer = options[OPTION_LETTERS.indexOf(answerLetter)] ?? '';
  return { id, prompt, options: options.filter(Boolean), answer };
}

export function fieldsOfQuestion({
  id,
  prompt,
  options,
  answer,
}: ListeningQuestion): QuestionFields {
  return {
    id,
    prompt,
    options: OPTION_LETTERS.map((_, index) => options[index] ?? ''),
    answerLetter: OPTION_LETTERS[options.indexOf(answer)] ?? '',
  };
}

function checkQuestion(fields: QuestionFields, context: z.RefinementCtx): void {
  function refuse(problem: string, ...path: (string | number)[]): void {
    context.addIssue({ code: 'custom', path, params: { problem } });
  }

  const boxes = fields.options;
  const { options, answer } = questionOf(fields);
  const repeated = boxes.findIndex((text, index) => text !== '' && boxes.indexOf(text) < index);
  if (options.length < FEWEST_OPTIONS) refuse('tooFewOptions', 'options', boxes.indexOf(''));
  if (repeated !== -1) refuse('repeatedOption', 'options', repeated);
  if (answer === '') refuse('noAnswer', 'answerLetter');
}

const questionFormSchema = questionFieldsSchema.superRefine(checkQuestion).transform(questionOf);

export const listeningFormSchema = listeningItemSchema.pick({ title: true, level: true }).extend({
  questions: z.array(questionFormSchema).min(1).max(LIMITS.questions),
});
