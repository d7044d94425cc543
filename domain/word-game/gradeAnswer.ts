import type { ActionOf } from '../actions';
import { coinsForAnswer } from '../coins/rewards';
import type { Sentence } from '../documents/wordGame';

type AnswerKey = Pick<Sentence, 'answer' | 'pastAnswers'>;

export function isCorrectPick({ answer, pastAnswers }: AnswerKey, picked: string): boolean {
  return picked === answer || pastAnswers.includes(picked);
}

export function gradeAnswer(
  sentence: AnswerKey,
  { picked, lifeline }: Pick<ActionOf<'answer'>, 'picked' | 'lifeline'>,
): { correct: boolean; coins: number } {
  const correct = isCorrectPick(sentence, picked);
  return { correct, coins: coinsForAnswer({ correct, usedLifeline: lifeline !== 'none' }) };
}
