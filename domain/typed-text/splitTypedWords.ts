import { respellNumbers } from './respellNumbers';
import { splitWords, type Word } from './splitWords';

/** Words that hyphens hold together, or one word on its own. */
type Compound = Word[];

/** What a hyphen may stand for, the closest reading first: `e-mail` is also `email`. */
const HYPHEN_READINGS = ['-', ''];

function isHyphenatedToNext(word: Word): boolean {
  return !word.spaceAfter && /\p{Pd}$/u.test(word.text);
}

function compoundsOf(words: Word[]): Compound[] {
  const compounds: Compound[] = [];
  let start = 0;
  words.forEach((word, index) => {
    if (isHyphenatedToNext(word) && index < words.length - 1) return;
    compounds.push(words.slice(start, index + 1));
    start = index + 1;
  });
  return compounds;
}

function spell(compound: Compound, hyphen: string): string {
  return compound.map((word) => word.key).join(hyphen);
}

function indexBySpelling(compounds: Compound[]): Map<string, Compound> {
  const bySpelling = new Map<string, Compound>();
  for (const hyphen of HYPHEN_READINGS) {
    for (const compound of compounds) {
      const spelling = spell(compound, hyphen);
      if (!bySpelling.has(spelling)) bySpelling.set(spelling, compound);
    }
  }
  return bySpelling;
}

function respell(typed: Compound, expected: Map<string, Compound>): Compound {
  const asTyped = spell(typed, '-');
  const match = expected.get(asTyped) ?? expected.get(spell(typed, ''));
  return match && spell(match, '-') !== asTyped ? match : typed;
}

function textOf(words: Word[]): string {
  return words.map(({ text, spaceAfter }) => (spaceAfter ? `${text} ` : text)).join('');
}

/** A typed word that differs from an expected one only in hyphens takes the expected spelling. */
export function splitTypedWords(typed: string, expectedWords: Word[]): Word[] {
  const typedWords = splitWords(respellNumbers(typed, textOf(expectedWords)));
  if (![...expectedWords, ...typedWords].some(isHyphenatedToNext)) return typedWords;

  const expected = indexBySpelling(compoundsOf(expectedWords));
  return compoundsOf(typedWords).flatMap((compound) => respell(compound, expected));
}
