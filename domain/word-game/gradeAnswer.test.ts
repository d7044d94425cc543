import { gradeAnswer } from './gradeAnswer';

const corrected = { answer: 'drinks', pastAnswers: ['drink'] };

function isCorrect(picked, heldAnswer) {
  return gradeAnswer(corrected, { picked, heldAnswer, lifeline: 'none' }).correct;
}

test('a past answer is right from a phone that had not heard of the edit', () => {
  expect(isCorrect('drink', 'drink')).toBe(true);
});

test('a past answer is wrong from a phone that has the corrected sentence', () => {
  expect(isCorrect('drink', 'drinks')).toBe(false);
});

test('a phone cannot make a word right by claiming that it was the answer', () => {
  expect(isCorrect('eats', 'eats')).toBe(false);
});
