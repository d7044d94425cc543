import { gradeDictation } from './gradeDictation';
import { mostMissedWords } from './mostMissedWords';

const missedIn = (transcript, attempts) =>
  mostMissedWords(attempts.map((typed) => gradeDictation(transcript, typed)));

test('wrong and missing words are listed, the most missed first', () => {
  expect(
    missedIn('I like green tea.', ['I like green', 'I like gren ti', 'I like green tea']),
  ).toMatchObject([
    { word: 'tea', misses: 2, occurrences: 3 },
    { word: 'green', misses: 1, occurrences: 3 },
  ]);
});

test('an extra word is no missed word', () => {
  expect(missedIn('I like tea', ['I like the tea'])).toEqual([]);
});

test('a word names what was most often typed for it', () => {
  expect(missedIn('green', ['grin', 'gren', 'gren'])[0].typedMost).toBe('gren');
});

test('a word that also opens a sentence is listed once, in lower case', () => {
  expect(missedIn('The cat saw the dog', ['cat saw dog'])).toMatchObject([
    { word: 'the', misses: 2 },
  ]);
});
