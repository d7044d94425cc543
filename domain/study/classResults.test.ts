import { classResults } from './classResults';

const assignment = { id: 'a1', status: 'published', prompts: [] };
const roster = [{ id: 'elif' }, { id: 'mert' }, { id: 'can' }];

function submissionBy(userId, state, verdicts) {
  return { userId, state, marks: verdicts.map((correct) => ({ correct })) };
}

test('the average counts only confirmed submissions', () => {
  const submissions = [
    submissionBy('elif', 'submitted', [true, true]),
    submissionBy('mert', 'submitted', [true, false]),
    submissionBy('can', 'in_progress', [false, false]),
  ];

  expect(classResults(assignment, roster, submissions).averagePct).toBe(75);
});

test('a learner who has left the class is not counted', () => {
  const submissions = [submissionBy('gone', 'submitted', [true])];

  expect(classResults(assignment, roster, submissions).submitted).toBe(0);
});
