import type { DictationItem } from '../documents/practice';
import { percentOf } from '../percent';
import { splitTypedWords } from '../typed-text/splitTypedWords';
import { splitWords, withoutOuterMarks, type Word } from '../typed-text/splitWords';
import { align } from './align';

/** `text` is the transcript's word as written or, for an extra word, the one that was typed. */
export type MarkedWord = Word &
  ({ mark: 'right' | 'missing' | 'extra' } | { mark: 'wrong'; typed: string });

export type DictationGrade = {
  accuracyPct: number;
  /** Wrong, missing and extra words together. It can exceed `wordCount`. */
  mistakes: number;
  wordCount: number;
  words: MarkedWord[];
};

export type Wordings = Pick<DictationItem, 'transcript' | 'otherWordings'>;

function keysOf(words: Word[]): string[] {
  return words.map((word) => word.key);
}

function markWords(expected: Word[], typed: Word[]): MarkedWord[] {
  const marked: MarkedWord[] = [];
  let nextExpected = 0;
  let nextTyped = 0;
  for (const mark of align(keysOf(expected), keysOf(typed))) {
    const word = mark === 'extra' ? undefined : expected[nextExpected++];
    const typedWord = mark === 'missing' ? undefined : typed[nextTyped++];
    if (word && mark !== 'wrong') {
      marked.push({ ...word, mark });
    } else if (word && typedWord) {
      marked.push({ ...word, mark: 'wrong', typed: withoutOuterMarks(typedWord.text) });
    } else if (typedWord) {
      const text = withoutOuterMarks(typedWord.text);
      marked.push({ text, spaceAfter: true, key: typedWord.key, mark: 'extra' });
    }
  }
  return marked;
}

export function gradeDictation(transcript: string, typed: string): DictationGrade {
  const expected = splitWords(transcript);
  const words = markWords(expected, splitTypedWords(typed, expected));
  const mistakes = words.filter((word) => word.mark !== 'right').length;
  const wordCount = expected.length;
  const accuracyPct = percentOf(Math.max(0, wordCount - mistakes), wordCount);
  return { accuracyPct, mistakes, wordCount, words };
}

function isBetter(grade: DictationGrade, other: DictationGrade): boolean {
  if (grade.accuracyPct !== other.accuracyPct) return grade.accuracyPct > other.accuracyPct;
  return grade.mistakes < other.mistakes;
}

/** The best grade among the accepted wordings. The transcript wins a tie. */
export function gradeDictationItem(item: Wordings, typed: string): DictationGrade {
  return [item.transcript, ...item.otherWordings]
    .map((wording) => gradeDictation(wording, typed))
    .reduce((best, grade) => (isBetter(grade, best) ? grade : best));
}
