import { type ActionOf, QUESTIONS_IN_ROUND } from '../actions';
import type { Sentence, WrongWord } from '../documents/wordGame';
import { keepApart } from './keepApart';
import { answersStillNeeded, wrongWordAfterUnconfirmed } from './wrongWords';

export type ReviewWord = { word: WrongWord; sentence: Sentence };

function mostMissedFirst(first: WrongWord, second: WrongWord): number {
  return second.missCount - first.missCount || second.lastMissed - first.lastMissed;
}

/** The words still to clear, most missed first. A deleted sentence leaves the list. */
export function wordsToReview(words: WrongWord[], sentences: Sentence[]): ReviewWord[] {
  const sentencesById = new Map(sentences.map((sentence) => [sentence.id, sentence]));
  return words
    .filter(({ cleared }) => !cleared)
    .sort(mostMissedFirst)
    .flatMap((word) => {
      const sentence = sentencesById.get(word.sentenceId);
      return sentence && !sentence.deleted ? [{ word, sentence }] : [];
    });
}

/** The list as it will stand once the server has counted the answers still on the phone. */
export function wordsToReviewAfterUnconfirmed(
  words: WrongWord[],
  unconfirmed: ActionOf<'answer'>[],
  { userId, sentencesById }: { userId: string; sentencesById: Map<string, Sentence> },
): ReviewWord[] {
  const confirmed = new Map(words.map((word) => [word.sentenceId, word]));
  const sentenceIds = new Set([...words, ...unconfirmed].map(({ sentenceId }) => sentenceId));
  const sentences = [...sentenceIds].flatMap((id) => sentencesById.get(id) ?? []);
  const wordsNow = sentences.flatMap((sentence) => {
    const word = confirmed.get(sentence.id) ?? null;
    return wrongWordAfterUnconfirmed(word, unconfirmed, { userId, sentence }) ?? [];
  });
  return wordsToReview(wordsNow, sentences);
}

/** Every word that fits in the round is asked once before any is asked again. */
export function selectReviewSentences(toReview: ReviewWord[]): Sentence[] {
  const asked = toReview
    .flatMap(({ word, sentence }) => Array<Sentence>(answersStillNeeded(word)).fill(sentence))
    .slice(0, QUESTIONS_IN_ROUND);
  const repeats = asked.filter((sentence, index) => asked.indexOf(sentence) < index);
  return keepApart([...new Set(asked), ...repeats]);
}
