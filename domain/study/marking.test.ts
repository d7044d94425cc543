import { answersFit, isLate, markAnswers, scoreOf } from './marking';

const choice = { id: 'q1', kind: 'choice', options: ['its', "it's"], answer: "it's" };
const typed = { id: 'q2', kind: 'typed', options: [], answer: "I don't know." };

test('a typed answer is forgiven its case and punctuation', () => {
  expect(markAnswers([typed], { q2: 'i dont know' })[0].correct).toBe(true);
});

test('a choice is compared exactly', () => {
  expect(markAnswers([choice], { q1: 'its' })[0].correct).toBe(false);
});

test('a blank answer is wrong', () => {
  expect(markAnswers([typed], { q2: '' })[0].correct).toBe(false);
});

test.each([
  [4, 5, 80],
  [2, 3, 67],
  [23, 40, 58],
])('%i right of %i scores %i', (right, total, score) => {
  const marks = Array.from({ length: total }, (_, index) => ({ correct: index < right }));

  expect(scoreOf(marks)).toBe(score);
});

test('answers left blank still fit their questions', () => {
  expect(answersFit([choice, typed], { q1: '', q2: '' })).toBe(true);
});

test.each([
  ['a question was added', { q1: 'its' }],
  ['a question was removed', { q1: 'its', q2: 'no', q3: 'yes' }],
  ['a question was swapped', { q1: 'its', q3: 'yes' }],
  ['the chosen option was reworded', { q1: 'it is', q2: 'no' }],
])('answers no longer fit once %s', (_, answers) => {
  expect(answersFit([choice, typed], answers)).toBe(false);
});

test('late begins at midnight in class time', () => {
  const midnight = Date.parse('2027-03-11T00:00+03:00');

  expect(isLate('2027-03-10', midnight - 1, 'Europe/Istanbul')).toBe(false);
  expect(isLate('2027-03-10', midnight, 'Europe/Istanbul')).toBe(true);
});
