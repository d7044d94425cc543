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

/** A mark between digits joins them, yet `May 5,2020` lacks only the space of `May 5, 2020`. */
const SPACE_AFTER_MARK: Allowance = {
  pattern: /\d+(?:[.,:]\s*\d+)+/g,
  allows(expected: string, typed: string): boolean {
    return expected.replace(/\s/g, '') === typed.replace(/\s/g, '');
  },
};

const ALLOWANCES = [SPACE_AFTER_MARK, TURKISH_MARKS, DASHES];

function respell(typed: string, expected: string, { pattern, allows }: Allowance): string {
  const spellings: string[] = expected.match(pattern) ?? [];
  return typed.replace(pattern, (number) => {
    if (spellings.includes(number)) return number;
    return spellings.find((spelling) => allows(spelling, number)) ?? number;
  });
}

/** A typed number that is an expected one in another form takes the expected spelling. */
export function respellNumbers(typed: string, expected: string): string {
  return ALLOWANCES.reduce((text, allowance) => respell(text, expected, allowance), typed);
}
