import { rightAnswer, wrongAnswer } from '@/tests/fixtures/actions';
import { sentenceWith, wrongWordWith } from '@/tests/fixtures/documents';

import { wrongWordAfterUnconfirmed } from './wrongWords';

const sentence = sentenceWith();
const rightInReview = () => rightAnswer(sentence, { mode: 'review' });

function after(word, answers) {
  return wrongWordAfterUnconfirmed(word, answers, { userId: 'elif', sentence });
}

test('a right answer makes no wrong word', () => {
  expect(after(null, [rightAnswer(sentence), rightInReview()])).toBeNull();
});

test('each miss is counted', () => {
  expect(after(null, [wrongAnswer(sentence), wrongAnswer(sentence)]).missCount).toBe(2);
});

test('two right answers in a row during Review clear the word', () => {
  expect(after(wrongWordWith(), [rightInReview(), rightInReview()]).cleared).toBe(true);
});

test('right answers in the game do not advance the run', () => {
  expect(after(wrongWordWith(), [rightAnswer(sentence)]).streak).toBe(0);
});

test('a miss between two right answers starts the run again', () => {
  const word = after(wrongWordWith(), [rightInReview(), wrongAnswer(sentence), rightInReview()]);

  expect(word).toMatchObject({ streak: 1, cleared: false });
});

test('a miss reopens a cleared word', () => {
  const cleared = wrongWordWith({ streak: 2, cleared: true });

  expect(after(cleared, [wrongAnswer(sentence)])).toMatchObject({ streak: 0, cleared: false });
});

test('an unconfirmed miss that the server already counts is not counted again', () => {
  const [counted, waiting] = [wrongAnswer(sentence), wrongAnswer(sentence)];
  const onServer = after(null, [counted]);

  expect(after(onServer, [counted, waiting]).missCount).toBe(2);
});

test('a miss of another sentence changes nothing', () => {
  expect(after(null, [wrongAnswer(sentenceWith({ id: 'other' }))])).toBeNull();
});
