import { withoutThousandsCommas } from './splitWords';

/** A kind of number, and the other way in which it may be typed. */
type Allowance = { pattern: RegExp; allows: (expected: string, typed: string) => boolean };

/** Turkish swaps the two marks: `1.000` is `1,000`, and `3,142` is `3.142`. */
const TURKISH_MARKS: Allowance = {
  pattern: /\d+(?:[.,]\d+)*/g,
  allows(expected: string, typed: string): boolean {
    const swapped = typed.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
    return withoutThousandsCommas(swapped) === withoutThousandsCommas(expected);
  },
};

/** `555-0199` is one word, yet its dash may stand against a space or against nothing. */
const DASHES: Allowance = {
  pattern: /\d+(?:,?[\s\p{Pd}]+\d+)*/gu,
  allows(expected: string, typed: string): boolean {
    const hasDash = /\p{Pd}/u.test(expected + typed);
    return hasDash && expected.replace(/\D/g, '') === typed.replace(/\D/g, '');
  },
};

function respell(typed: string, expected: string, { pattern, allows }: Allowance): string {
  const spellings: string[] = expected.match(pattern) ?? [];
  return typed.replace(pattern, (number) => {
    if (spellings.includes(number)) return number;
    return spellings.find((spelling) => allows(spelling, number)) ?? number;
  });
}

/** A typed number that is an expected one in another form takes the expected spelling. */
export function respellNumbers(typed: string, expected: string): string {
  return respell(respell(typed, expected, TURKISH_MARKS), expected, DASHES);
}
