import { splitTypedWords } from './splitTypedWords';
import { splitWords } from './splitWords';

/** Forgives case, punctuation, spacing, apostrophes, hyphens and accents, but never spelling. */
export function sameTypedText(expected: string, typed: string): boolean {
  const expectedWords = splitWords(expected);
  // An answer such as `?` is all punctuation, and an empty field must not pass for it.
  if (expectedWords.length === 0) return expected.trim() === typed.trim();

  const typedWords = splitTypedWords(typed, expectedWords);
  return (
    expectedWords.length === typedWords.length &&
    expectedWords.every((word, index) => word.key === typedWords[index]?.key)
  );
}
