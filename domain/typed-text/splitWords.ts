import { foldLetters } from './foldLetters';

export type Word = {
  /** As written, with its case and the punctuation around it. */
  text: string;
  /** False between the halves of `twenty-one`, and after the last word. */
  spaceAfter: boolean;
  /** Two words are the same when their keys are. */
  key: string;
};

/** Stands in a key for whichever mark was between two digits. */
const NUMBER_MARK = '.';

const APOSTROPHE = "['’‘ʼ´`′]";
const LETTERS = '[\\p{L}\\p{N}][\\p{L}\\p{N}\\p{M}]*';
const MARK_BETWEEN_DIGITS = '(?<=\\d)[^\\p{L}\\p{N}\\s](?=\\d)';
const DOTTED_ABBREVIATION = `\\p{L}(?:\\.\\p{L}(?!${APOSTROPHE}?[\\p{L}\\p{N}]))+`;
const PART = `(?:\\d*${DOTTED_ABBREVIATION}|${LETTERS})`;

const WORD = new RegExp(`${PART}(?:(?:${APOSTROPHE}+|${MARK_BETWEEN_DIGITS})${PART})*`, 'gu');
const APOSTROPHES = new RegExp(APOSTROPHE, 'g');
const THOUSANDS = /(?<![\d.,])[1-9]\d{0,2}(?:,\d{3})+(?!\d)/g;

export function withoutThousandsCommas(text: string): string {
  return text.replace(THOUSANDS, (number) => number.replace(/,/g, ''));
}

function keyOf(word: string): string {
  if (/^[A-Za-z]+$/.test(word)) return word.toLowerCase();
  return foldLetters(withoutThousandsCommas(word).replace(APOSTROPHES, ''))
    .replace(/[^\p{L}\p{N}]/gu, NUMBER_MARK)
    .replace(/\.(?!\d)/g, '');
}

/** An opening quote belongs to the word after it; any other mark to the word before. */
function startWithOpeningMarks(text: string, start: number, previousEnd: number): number {
  const space = text.slice(previousEnd, start).lastIndexOf(' ');
  return space === -1 ? start : previousEnd + space + 1;
}

export function splitWords(written: string): Word[] {
  const text = written
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');

  const found: { key: string; start: number }[] = [];
  let previousEnd = 0;
  for (const match of text.matchAll(WORD)) {
    const key = keyOf(match[0]);
    if (key === '') continue;
    const start = found.length === 0 ? 0 : startWithOpeningMarks(text, match.index, previousEnd);
    found.push({ key, start });
    previousEnd = match.index + match[0].length;
  }

  return found.map(({ key, start }, index) => {
    const piece = text.slice(start, found[index + 1]?.start);
    return { text: piece.trimEnd(), spaceAfter: piece.endsWith(' '), key };
  });
}

/** `“Hello,` gives `Hello`. Marks inside the word stay. */
export function withoutOuterMarks(text: string): string {
  return /[\p{L}\p{N}](?:.*[\p{L}\p{N}\p{M}])?/u.exec(text)?.[0] ?? '';
}
