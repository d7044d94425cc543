import { foldLetters } from '../typed-text/foldLetters';
import { align, type Mark } from './align';

/** A stretch of a word. Together, a word's runs spell it as written. */
export type LetterRun = { text: string; differs: boolean };

export type NearMiss = { expected: LetterRun[]; typed: LetterRun[] };

function isLetter(character: string): boolean {
  return /[\p{L}\p{N}]/u.test(character);
}

function lettersOf(word: string): string[] {
  return Array.from(word).filter(isLetter).map(foldLetters);
}

function runsOf(word: string, letterMarks: Mark[]): LetterRun[] {
  const runs: LetterRun[] = [];
  let nextLetter = 0;
  for (const character of word) {
    const differs = isLetter(character) && letterMarks[nextLetter++] !== 'right';
    const last = runs[runs.length - 1];
    if (last?.differs === differs) last.text += character;
    else runs.push({ text: character, differs });
  }
  return runs;
}

/** The letters that differ, or null when fewer than half agree: that is another word altogether. */
export function nearMiss(expected: string, typed: string): NearMiss | null {
  const marks = align(lettersOf(expected), lettersOf(typed));
  const agreeing = marks.filter((mark) => mark === 'right').length;
  if (agreeing * 2 < marks.length || agreeing === marks.length) return null;

  const expectedMarks = marks.filter((mark) => mark !== 'extra');
  const typedMarks = marks.filter((mark) => mark !== 'missing');
  return { expected: runsOf(expected, expectedMarks), typed: runsOf(typed, typedMarks) };
}
