import type { ActionOf } from '../actions';
import { coinsForAnswer } from '../coins/rewards';
import type { Sentence } from '../documents/wordGame';

type AnswerKey = Pick<Sentence, 'answer' | 'pastAnswers'>;
type Attempt = Pick<ActionOf<'answer'>, 'picked' | 'heldAnswer' | 'lifeline'>;

export type Grade = { correct: boolean; coins: number };

/** A past answer is right only from a phone that had not heard of the edit. */
export function isCorrectPick(
  { answer, pastAnswers }: AnswerKey,
  { picked, heldAnswer = picked }: Attempt,
): boolean {
  return picked === answer || (picked === heldAnswer && pastAnswers.includes(picked));
}

export function gradeAnswer(sentence: AnswerKey, attempt: Attempt): Grade {
  const correct = isCorrectPick(sentence, attempt);
  return { correct, coins: coinsForAnswer({ correct, usedLifeline: attempt.lifeline !== 'none' }) };
}
