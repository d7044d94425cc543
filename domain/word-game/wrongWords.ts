import type { ActionOf } from '../actions';
import type { Sentence, WrongWord } from '../documents/wordGame';
import { recordId } from '../ids';
import { isCorrectPick } from './gradeAnswer';

export const STREAK_TO_CLEAR = 2;

type Subject = { userId: string; sentence: Sentence };

export function answersStillNeeded(word: WrongWord): number {
  return word.cleared ? 0 : STREAK_TO_CLEAR - word.streak;
}

/** Returns `word` itself when the answer changes nothing. */
export function wrongWordAfterAnswer(
  word: WrongWord | null,
  answer: ActionOf<'answer'>,
  { userId, sentence }: Subject,
): WrongWord | null {
  if (!isCorrectPick(sentence, answer)) {
    return {
      id: recordId(userId, sentence.id),
      userId,
      classId: sentence.classId,
      sentenceId: sentence.id,
      missCount: (word?.missCount ?? 0) + 1,
      lastMissed: Math.max(word?.lastMissed ?? answer.at, answer.at),
      streak: 0,
      cleared: false,
      lastActionId: answer.id,
    };
  }
  if (!word || word.cleared || answer.mode !== 'review') return word;
  const streak = word.streak + 1;
  return { ...word, streak, cleared: streak >= STREAK_TO_CLEAR, lastActionId: answer.id };
}

/** Lays the outbox's answers over the server's record, leaving out those that it already counts. */
export function wrongWordAfterUnconfirmed(
  word: WrongWord | null,
  unconfirmed: ActionOf<'answer'>[],
  subject: Subject,
): WrongWord | null {
  const answers = unconfirmed.filter(({ sentenceId }) => sentenceId === subject.sentence.id);
  const counted = answers.findIndex(({ id }) => id === word?.lastActionId) + 1;
  return answers
    .slice(counted)
    .reduce((before, answer) => wrongWordAfterAnswer(before, answer, subject), word);
}
