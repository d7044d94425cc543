import { assignmentFaults } from './validAssignment';

const question = {
  id: 'q1',
  prompt: 'She ___ a doctor.',
  kind: 'choice',
  options: ['is', 'are'],
  answer: 'is',
  audioTrUrl: 'teacher/tr',
  audioEnUrl: 'teacher/en',
};

function faultsIn(status, questions) {
  return assignmentFaults({ status, questions });
}

test('a complete assignment can be published', () => {
  expect(faultsIn('published', [question])).toEqual([]);
});

test('a draft may lack its audio', () => {
  expect(faultsIn('draft', [{ ...question, audioEnUrl: null }])).toEqual([]);
});

test('a missing audio is named at its own field', () => {
  expect(faultsIn('published', [{ ...question, audioEnUrl: null }])).toMatchObject([
    { path: ['questions', 0, 'audioEnUrl'], problem: 'audioMissing' },
  ]);
});

test.each([
  ['noQuestions', []],
  ['repeatedQuestion', [question, question]],
  ['tooFewOptions', [{ ...question, options: ['is'] }]],
  ['repeatedOption', [{ ...question, options: ['is', 'is'] }]],
  ['answerMissing', [{ ...question, kind: 'typed', answer: '' }]],
  ['answerNotAnOption', [{ ...question, answer: 'am' }]],
])('publishing is stopped by %s', (problem, questions) => {
  expect(faultsIn('published', questions)).toMatchObject([{ problem }]);
});
