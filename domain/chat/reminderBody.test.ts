import { reminderBody } from './reminderBody';

test.each([
  ['en', 'Remember to finish your assignment: Unit 1 (1 March)'],
  ['tr', 'Ödevini bitirmeyi unutma: Unit 1 (1 Mart)'],
])('a reminder in %s names the assignment and its day', (language, body) => {
  expect(reminderBody({ kind: 'study', title: 'Unit 1', dueOn: '2027-03-01' }, language)).toBe(
    body,
  );
});
