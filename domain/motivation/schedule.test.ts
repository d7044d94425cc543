import { isMotivationDue, sendDayProblem, suggestedSendDay } from './schedule';

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY] = [
  '2027-03-08',
  '2027-03-09',
  '2027-03-10',
  '2027-03-11',
];

test('a coming Tuesday or Thursday may be chosen', () => {
  expect(sendDayProblem(TUESDAY, MONDAY)).toBeNull();
  expect(sendDayProblem(THURSDAY, MONDAY)).toBeNull();
});

test('a Wednesday may not be chosen', () => {
  expect(sendDayProblem(WEDNESDAY, MONDAY)).toBe('notMotivationDay');
});

test('a Tuesday that has passed may not be chosen', () => {
  expect(sendDayProblem(TUESDAY, WEDNESDAY)).toBe('inThePast');
});

test.each([
  ['2027-03-09T08:59+03:00', TUESDAY],
  ['2027-03-09T09:00+03:00', THURSDAY],
  ['2027-03-10T08:00+03:00', THURSDAY],
])('at %s, the day offered is %s', (time, day) => {
  expect(suggestedSendDay(Date.parse(time), 'Europe/Istanbul')).toBe(day);
});

test.each([
  ['2027-03-09T08:59+03:00', false],
  ['2027-03-09T09:00+03:00', true],
  ['2027-03-15T23:59+03:00', true],
  ['2027-03-16T00:00+03:00', false],
])('at %s, a message for 9 March being due is %s', (time, due) => {
  expect(isMotivationDue(TUESDAY, Date.parse(time), 'Europe/Istanbul')).toBe(due);
});
