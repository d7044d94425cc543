import { isReminderDue, reminderAt } from './reminderTime';

test.each([
  ['2027-03-09T17:59+03:00', false],
  ['2027-03-09T18:00+03:00', true],
  ['2027-03-10T23:59+03:00', true],
  ['2027-03-11T00:00+03:00', false],
])('at %s, a reminder for 10 March being due is %s', (time, due) => {
  expect(isReminderDue('2027-03-10', Date.parse(time), 'Europe/Istanbul')).toBe(due);
});

test('the reminder keeps to 18:00 on the day that the clocks change', () => {
  expect(reminderAt('2027-03-29', 'Europe/Berlin')).toBe(Date.parse('2027-03-28T18:00+02:00'));
});
