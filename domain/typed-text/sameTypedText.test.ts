import { sameTypedText } from './sameTypedText';

test.each([
  ['case', 'Green tea', 'gREEN TEA'],
  ['the Turkish İ and ı', 'I like it', 'ı LİKE ıt'],
  ['punctuation', '“Yes, please!”', 'yes please'],
  ['a comma with no space after it', 'Yes, please', 'yes,please'],
  ['no space after a comma between numbers', 'May 5, 2020', 'may 5,2020'],
  ['a space after the colon of a time', 'at 7:30', 'at 7: 30'],
  ['the kind and number of spaces', 'I like tea', ' I\u00A0 like\n\ttea '],
  ['an invisible character', 'green tea', '\uFEFFgre\u00ADen t\u200Bea'],
  ['a curly apostrophe', "don't", 'don’t'],
  ['an acute accent for an apostrophe', "don't", 'don´t'],
  ['a backtick for an apostrophe', "don't", 'don`t'],
  ['an apostrophe left out', 'don’t', 'dont'],
  ['a space for a hyphen', 'twenty-one', 'twenty one'],
  ['a hyphen for a space', 'ice cream', 'ice-cream'],
  ['a space for a dash', 'wait—please', 'wait please'],
  ['a space for a dash between numbers', 'pages 10–12', 'pages 10 12'],
  ['a dash for a space between numbers', 'call 555 0199', 'call 555-0199'],
  ['a dash left out of a number', 'call 555-0199', 'call 5550199'],
  ['spaces around a dash between times', '7:30-8:30', '7.30 - 8.30'],
  ['a hyphen left out', 'e-mail', 'email'],
  ['a hyphen put in', 'email', 'e-mail'],
  ['a dot in a time', '7:30', '7.30'],
  ['a hyphen in a time', '7:30', '7-30'],
  ['a thousands separator', '1,000', '1000'],
  ['the Turkish way of writing a number', '1,000,000.50', '1.000.000,50'],
  ['a Turkish thousands separator put in', '2500', '2.500'],
  ['a Turkish decimal comma', '3.142', '3,142'],
  ['thousands separators in a range', '1,000-2,000', '1000-2000'],
  ['the dots of an abbreviation', 'a.m. in the U.S.A.', 'am in the usa'],
  ['an accent', 'café', 'cafe'],
  ['an accent typed as its own character', 'café', 'cafe\u0301'],
])('%s is no mistake', (_difference, expected, typed) => {
  expect(sameTypedText(expected, typed)).toBe(true);
});

test.each([
  ['a small misspelling', 'letter', 'leter'],
  ['a contraction', 'I am', "I'm"],
  ['a digit for a number word', 'two', '2'],
  ['the American spelling', 'colour', 'color'],
  ['a decimal point left out', '1.5', '15'],
  ['a decimal point left out after a zero', '0.125', '0125'],
  ['a decimal point left out before three digits', '3.142', '3142'],
  ['a space inside a number', '15', '1 5'],
  ['running two words together', 'every day', 'everyday'],
  ['an extra word', 'tea', 'tea please'],
  ['an empty answer', 'tea', ''],
  ['an empty answer where a mark is asked for', '?', ''],
])('%s is a mistake', (_difference, expected, typed) => {
  expect(sameTypedText(expected, typed)).toBe(false);
});

test('a text that spells a word both with and without a hyphen matches itself', () => {
  expect(sameTypedText('Re-sign or resign', 'Re-sign or resign')).toBe(true);
});
