import { foldLetters } from './typed-text/foldLetters';

const turkishOrder = new Intl.Collator('tr');

export function compareNames(first: string, second: string): number {
  return turkishOrder.compare(first, second);
}

/** A test for the texts of a row: every typed word is in them, whatever the case or keyboard. */
export function searchFor(typed: string): (...texts: string[]) => boolean {
  const words = foldLetters(typed).split(/\s+/).filter(Boolean);
  return (...texts) => {
    if (words.length === 0) return true;
    const row = foldLetters(texts.join(' '));
    return words.every((word) => row.includes(word));
  };
}
