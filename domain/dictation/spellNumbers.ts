const UNDER_TWENTY = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen ' +
  'fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS_FROM_TWENTY = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES = [
  { size: 1_000_000, name: 'million' },
  { size: 1000, name: 'thousand' },
  { size: 100, name: 'hundred' },
];
const IRREGULAR_ORDINALS: Record<string, string> = {
  one: 'first',
  two: 'second',
  three: 'third',
  five: 'fifth',
  eight: 'eighth',
  nine: 'ninth',
  twelve: 'twelfth',
};

function cardinal(number: number): string {
  if (number < 20) return UNDER_TWENTY[number] ?? '';

  const scale = SCALES.find(({ size }) => number >= size);
  if (!scale) {
    const tens = TENS_FROM_TWENTY[Math.floor(number / 10) - 2] ?? '';
    return number % 10 === 0 ? tens : `${tens}-${cardinal(number % 10)}`;
  }

  const head = `${cardinal(Math.floor(number / scale.size))} ${scale.name}`;
  const rest = number % scale.size;
  if (rest === 0) return head;
  return rest < 100 ? `${head} and ${cardinal(rest)}` : `${head} ${cardinal(rest)}`;
}

function ordinal(number: number): string {
  return cardinal(number).replace(
    /[a-z]+$/,
    (last) => IRREGULAR_ORDINALS[last] ?? `${last.replace(/y$/, 'ie')}th`,
  );
}

/** As times and years are said: 730 is `seven thirty`, 1905 `nineteen oh five`. */
function inTwoHalves(number: number): string {
  const first = cardinal(Math.floor(number / 100));
  const second = number % 100;
  if (second === 0) return first;
  return second < 10 ? `${first} oh ${cardinal(second)}` : `${first} ${cardinal(second)}`;
}

const YEAR = /^(?:1[5-9](?!00)\d\d|20[1-9]\d)$/;
const TIME = /^[012]?\d[:.][0-5]\d$/;
const ORDINAL = /^\d{1,3}(?:st|nd|rd|th)$/;
const WHOLE_NUMBER = /^(?:0|[1-9]\d{0,5}|[1-9]\d{0,2}(?:,\d{3}){1,2})$/;

function spell(word: string): string {
  const number = Number(word.replace(/\D/g, ''));
  if (YEAR.test(word) || TIME.test(word)) return inTwoHalves(number);
  if (ORDINAL.test(word)) return ordinal(number);
  return WHOLE_NUMBER.test(word) ? cardinal(number) : word;
}

/** Prices, codes and phone numbers are said in too many ways to guess, so they stay as they are. */
export function spellNumbers(text: string): string {
  return text.replace(/[\w$£€₺%]+(?:[.,:/]\d[\w$£€₺%]*)*/g, spell);
}
