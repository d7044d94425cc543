import { isExpectedToWatch } from './watchReminder';

const assignment = { assignedOn: '2027-03-05', dueOn: '2027-03-10' };

test('nobody is expected to watch before the assignment shows', () => {
  expect(isExpectedToWatch({ joinedOn: '2027-01-01' }, assignment, '2027-03-04')).toBe(false);
});

test('a learner who joined on the due day is expected to watch', () => {
  expect(isExpectedToWatch({ joinedOn: '2027-03-10' }, assignment, '2027-03-12')).toBe(true);
});

test('a learner who joined after the due day is not expected to watch', () => {
  expect(isExpectedToWatch({ joinedOn: '2027-03-11' }, assignment, '2027-03-12')).toBe(false);
});
