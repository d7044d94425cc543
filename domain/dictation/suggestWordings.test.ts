import { suggestWordings } from './suggestWordings';

const suggestedFor = (transcript, otherWordings = []) =>
  suggestWordings({ transcript, otherWordings });

test.each([
  ['She is 21.', 'She is twenty-one.'],
  ['Room 105', 'Room one hundred and five'],
  ['2,500 people', 'two thousand five hundred people'],
  ['At 7:30 or 8.05', 'At seven thirty or eight oh five'],
  ['In 1990', 'In nineteen ninety'],
  ['The 4th, 20th or 22nd', 'The fourth, twentieth or twenty-second'],
  ['I don’t know', 'I do not know'],
  ["I can't and I won't", 'I cannot and I will not'],
  ["It's Ali's bag", "It is Ali's bag"],
  ["She's got a cat", 'She has got a cat'],
  ["I'd like tea", 'I would like tea'],
])('"%s" may also be written "%s"', (transcript, wording) => {
  expect(suggestedFor(transcript)).toEqual([wording]);
});

test('digits and contractions are offered apart and together', () => {
  expect(suggestedFor("I'm 20")).toEqual(["I'm twenty", 'I am 20', 'I am twenty']);
});

test('prices, codes and phone numbers get no guess', () => {
  expect(suggestedFor('The A1 book is $7.30 on 0532')).toEqual([]);
});

test('a wording that is already accepted is not offered again', () => {
  expect(suggestedFor('She is 21.', ['she is twenty one'])).toEqual([]);
});

test('nothing is offered once the list of wordings is full', () => {
  expect(suggestedFor('She is 21.', Array(10).fill('Something else'))).toEqual([]);
});
