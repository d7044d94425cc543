import { validAssignmentSchema } from './validAssignment';

const question = {
  id: 'q1',
  prompt: 'She ___ a doctor.',
  kind: 'choice',
  options: ['is', 'are'],
  answer: 'is',
  audioTrUrl: 'teacher/tr',
  audioEnUrl: 'teacher/en',
};

function issuesIn(status, questions) {
  const assignment = { id: 'a1', classId: 'c1', title: 'Unit 1', dueOn: '2027-03-10' };
  return validAssignmentSchema.safeParse({ ...assignment, status, questions }).error?.issues ?? [];
}

test('a complete assignment can be published', () => {
  expect(issuesIn('published', [question])).toEqual([]);
});

test('a draft may lack its audio', () => {
  expect(issuesIn('draft', [{ ...question, audioEnUrl: null }])).toEqual([]);
});

test('a missing audio is named at its own field', () => {
  expect(issuesIn('published', [{ ...question, audioEnUrl: null }])).toMatchObject([
    { path: ['questions', 0, 'audioEnUrl'], params: { problem: 'audioMissing' } },
  ]);
});

test.each([
  ['noQuestions', []],
  ['repeatedQuestion', [question, question]],
  ['tooFewOptions', [{ ...question, options: ['is'] }]],
  ['repeatedOption', [{ ...question, options: ['is', ' is '] }]],
  ['answerNotAnOption', [{ ...question, answer: 'am' }]],
])('publishing is stopped by %s', (problem, questions) => {
  expect(issuesIn('published', questions)).toMatchObject([{ params: { problem } }]);
});
