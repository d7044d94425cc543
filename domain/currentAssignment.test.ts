import { studyAssignmentWith, submissionWith } from '@/tests/fixtures/documents';

import { currentAssignment, currentStudyAssignment, dueState } from './currentAssignment';

const calendar = { today: '2026-03-10', joinedOn: '2026-03-03' };
const open = (date) => ({ dueOn: `2026-03-${date}`, finished: false });
const finished = (date) => ({ dueOn: `2026-03-${date}`, finished: true });
const currentOf = (...tasks) => currentAssignment(tasks, calendar).current;

test.each([
  ['2026-03-02', 'beforeJoining'],
  ['2026-03-03', 'overdue'],
  ['2026-03-10', 'dueToday'],
  ['2026-03-11', 'upcoming'],
])('on the 10th, for a learner who joined on the 3rd, %s is %s', (dueOn, state) => {
  expect(dueState(dueOn, calendar)).toBe(state);
});

test('the unfinished one due soonest is current, ahead of an overdue one', () => {
  expect(currentOf(open('15'), open('09'), finished('10'), open('10'))).toEqual(open('10'));
});

test('with nothing still to come, the latest overdue one is current', () => {
  expect(currentOf(open('05'), open('08'), finished('12'))).toEqual(open('08'));
});

test('with everything done, the latest finished one is current', () => {
  expect(currentOf(finished('12'), finished('05'))).toEqual(finished('12'));
});

test('one that was due before the learner joined is not current', () => {
  expect(currentOf(open('02'))).toBeNull();
});

test('the other unfinished ones are listed, most pressing first', () => {
  const tasks = [open('05'), open('15'), finished('11'), open('08'), open('12')];

  const { otherUnfinished } = currentAssignment(tasks, calendar);

  expect(otherUnfinished).toEqual([open('15'), open('08'), open('05')]);
});

test.each([{ status: 'closed' }, { status: 'draft' }, { deleted: true }])(
  'a study assignment with %j and no draft is never current',
  (fields) => {
    expect(currentStudyAssignment([studyAssignmentWith(fields)], [], calendar).current).toBeNull();
  },
);

test('a closed study assignment stays current for a learner who has a draft', () => {
  const assignment = studyAssignmentWith({ status: 'closed' });

  const { current } = currentStudyAssignment([assignment], [submissionWith()], calendar);

  expect(current).toMatchObject({ assignment, finished: false });
});

test('a study assignment is finished once it is submitted', () => {
  const submitted = submissionWith({ state: 'submitted' });

  const { current } = currentStudyAssignment([studyAssignmentWith()], [submitted], calendar);

  expect(current.finished).toBe(true);
});
