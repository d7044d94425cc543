import { z } from 'zod/v3';

import { type Answers, answersSchema, type Prompt, type Submission } from '../documents/study';
import * as field from '../fields';
import { canBeGiven } from './marking';

/** A learner's answers so far, as their phone keeps them. */
export const draftSchema = z.object({ answers: answersSchema, at: field.instant });
export type Draft = z.infer<typeof draftSchema>;

/** The newer of the phone's and the server's draft stands, until the answers are locked. */
export function isAheadOf(onPhone: Draft, submission: Submission | null): boolean {
  if (!submission) return true;
  return submission.lockedAt === null && onPhone.at > submission.draftedAt;
}

/** One answer for each prompt: empty for a blank, or for a choice that is no longer on offer. */
export function answersTo(prompts: Prompt[], answers: Answers): Answers {
  return Object.fromEntries(
    prompts.map((prompt) => {
      const given = answers[prompt.id] ?? '';
      return [prompt.id, canBeGiven(prompt, given) ? given : ''];
    }),
  );
}

export function isBlank(answer: string | undefined): boolean {
  return !answer?.trim();
}

export function countAnswered(answers: Answers): number {
  return Object.values(answers).filter((answer) => !isBlank(answer)).length;
}
