import { workOn } from './work';

const assignment = {
  id: 'a1',
  status: 'published',
  prompts: [
    { id: 'q1', kind: 'choice', options: ['is', 'are'] },
    { id: 'q2', kind: 'typed', options: [] },
  ],
};
const onServer = { state: 'in_progress', lockedAt: null, draftedAt: 100, answers: { q1: 'is' } };

test("the phone's draft wins when it is newer", () => {
  expect(workOn(assignment, onServer, { at: 101, answers: { q1: 'are' } }).answers.q1).toBe('are');
});

test("the server's draft wins when it is newer", () => {
  expect(workOn(assignment, onServer, { at: 99, answers: { q1: 'are' } }).answers.q1).toBe('is');
});

test('locked answers win over a newer draft', () => {
  const locked = { ...onServer, lockedAt: 100 };

  expect(workOn(assignment, locked, { at: 101, answers: { q1: 'are' } }).answers.q1).toBe('is');
});

test('a question not reached yet has an empty answer', () => {
  expect(workOn(assignment, onServer).answers).toEqual({ q1: 'is', q2: '' });
});

test('answers to a removed question or a reworded option are left out', () => {
  const onPhone = { at: 1, answers: { q1: 'am', q2: 'tea', removed: 'yes' } };

  expect(workOn(assignment, null, onPhone).answers).toEqual({ q1: '', q2: 'tea' });
});

test('a closed assignment can be finished from a draft that the server has', () => {
  expect(workOn({ ...assignment, status: 'closed' }, onServer).stage).toBe('draft');
});

test('a closed assignment is missed when its draft never left the phone', () => {
  const onPhone = { at: 1, answers: { q1: 'is' } };

  expect(workOn({ ...assignment, status: 'closed' }, null, onPhone).stage).toBe('missed');
});
