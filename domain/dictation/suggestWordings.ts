import { LIMITS } from '../limits';
import { sameTypedText } from '../typed-text/sameTypedText';
import { wordingSchema } from './dictationForm';
import { expandContractions } from './expandContractions';
import type { Wordings } from './gradeDictation';
import { spellNumbers } from './spellNumbers';

/** Guesses for the teacher to confirm, leaving out those that the item already accepts. */
export function suggestWordings({ transcript, otherWordings }: Wordings): string[] {
  const expanded = expandContractions(transcript);
  const suggestions: string[] = [];
  for (const candidate of [spellNumbers(transcript), expanded, spellNumbers(expanded)]) {
    const accepted = [transcript, ...otherWordings, ...suggestions];
    const isNew = !accepted.some((wording) => sameTypedText(wording, candidate));
    if (isNew && wordingSchema.safeParse(candidate).success) suggestions.push(candidate.trim());
  }
  return suggestions.slice(0, Math.max(0, LIMITS.otherWordings - otherWordings.length));
}
