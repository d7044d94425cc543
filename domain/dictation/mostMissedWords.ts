import { groupBy, mostCommon } from '../tally';
import { withoutOuterMarks } from '../typed-text/splitWords';
import type { DictationGrade, MarkedWord } from './gradeDictation';

export type MissedWord = {
  word: string;
  /** Times it was wrong or missing, out of `occurrences`. */
  misses: number;
  occurrences: number;
  /** What was most often typed in its place; null if it was only ever left out. */
  typedMost: string | null;
};

function summarise(occurrences: MarkedWord[]): MissedWord {
  const spellings = occurrences.map((word) => withoutOuterMarks(word.text));
  const typed = occurrences.flatMap((word) => (word.mark === 'wrong' ? [word.typed] : []));
  // A capital that only opens a sentence is no part of the word; that of `London` is always there.
  const inLowerCase = spellings.find((spelling) => spelling === spelling.toLowerCase());
  return {
    word: inLowerCase ?? spellings[0] ?? '',
    misses: occurrences.filter((word) => word.mark !== 'right').length,
    occurrences: occurrences.length,
    typedMost: mostCommon(typed)?.value ?? null,
  };
}

/** Most misses first; of two equal counts, the word that came up less often. */
export function mostMissedWords(attempts: DictationGrade[]): MissedWord[] {
  const words = attempts.flatMap((grade) => grade.words).filter((word) => word.mark !== 'extra');
  return [...groupBy(words, (word) => word.key).values()]
    .filter((occurrences) => occurrences.some((word) => word.mark !== 'right'))
    .map(summarise)
    .sort((a, b) => b.misses - a.misses || a.occurrences - b.occurrences);
}
