import { listeningItem } from '@/tests/fixtures/documents';

import { answersStillValid, gradeListening } from './gradeListening';

test('two right out of three is 67%', () => {
  const grade = gradeListening(listeningItem, { where: 'Ankara', when: 'Today', how: 'By bus' });

  expect(grade).toMatchObject({ correctCount: 2, accuracyPct: 67 });
});

test('an unanswered question counts as wrong', () => {
  expect(gradeListening(listeningItem, { when: 'Today' }).accuracyPct).toBe(33);
});

test('a choice is compared exactly', () => {
  expect(gradeListening(listeningItem, { where: 'ankara' }).correctCount).toBe(0);
});

test('an answer to a question that was removed counts for nothing', () => {
  expect(gradeListening(listeningItem, { removed: 'Ankara' }).accuracyPct).toBe(0);
});

test('an answer whose option was edited away has to be given again', () => {
  const questions = ['q1', 'q2'].map((id) => ({ id, options: ['Tea', 'Milk'] }));

  expect(answersStillValid({ questions }, { q1: 'Tea', q2: 'Coffee' })).toEqual({ q1: 'Tea' });
});
