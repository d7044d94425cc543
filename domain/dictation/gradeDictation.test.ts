import { gradeDictation, gradeDictationItem } from './gradeDictation';

const mistakesIn = (transcript, typed) =>
  gradeDictation(transcript, typed).words.filter((word) => word.mark !== 'right');

test.each([
  ['I like green tea', 'i like tea', 75],
  ['I like green tea', 'like green tea', 75],
  ['I like green tea', 'ı LİKE green tea!', 100],
  ['I like green tea', 'I like gren', 50],
  ['I don’t know', 'i dont know', 100],
  ['She is twenty-one', 'she is twenty one', 100],
  ['Send an e-mail', 'send an email', 100],
  ['It opens at 7:30 a.m.', 'it opens at 7.30 am', 100],
  ['Yes, please', 'yes,please', 100],
  ['I wrote a letter', 'I wrote a leter', 75],
  ['Good night', 'well have a very good day', 0],
  ['Good night', '', 0],
])('"%s" typed as "%s" scores %i', (transcript, typed, accuracyPct) => {
  expect(gradeDictation(transcript, typed).accuracyPct).toBe(accuracyPct);
});

test('a word left out is marked missing', () => {
  expect(mistakesIn('I like green tea', 'i like tea')).toMatchObject([
    { text: 'green', mark: 'missing' },
  ]);
});

test('leaving out the first word does not spoil the others', () => {
  expect(mistakesIn('I like green tea', 'like green tea')).toMatchObject([
    { text: 'I', mark: 'missing' },
  ]);
});

test('a word put in is marked extra', () => {
  expect(mistakesIn('I like tea', 'I like the tea')).toMatchObject([
    { text: 'the', mark: 'extra' },
  ]);
});

test('a misspelling is paired with the earlier word when it resembles that one', () => {
  expect(mistakesIn('I like green tea', 'I like gren')).toMatchObject([
    { text: 'green', mark: 'wrong', typed: 'gren' },
    { text: 'tea', mark: 'missing' },
  ]);
});

test('a misspelling is paired with the later word when it resembles that one', () => {
  expect(mistakesIn('My new phone', 'my fone')).toMatchObject([
    { text: 'new', mark: 'missing' },
    { text: 'phone', mark: 'wrong', typed: 'fone' },
  ]);
});

test('a hyphenated word of the transcript counts as two', () => {
  expect(gradeDictation('She is twenty-one', 'she is twenty')).toMatchObject({
    wordCount: 4,
    mistakes: 1,
  });
});

test('the best of the accepted wordings stands', () => {
  const item = { transcript: "I'm 20", otherWordings: ['I am 20', 'I am twenty'] };

  expect(gradeDictationItem(item, 'i am twenty').accuracyPct).toBe(100);
});

test('the transcript is shown when another wording scores the same', () => {
  const item = { transcript: 'A nice colour', otherWordings: ['A nice color'] };

  expect(gradeDictationItem(item, 'a nice').words[2].text).toBe('colour');
});
