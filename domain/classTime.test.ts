import { addDays, classDay, classInstant, daysBetween, mondayOf } from './classTime';

test('the class day turns at midnight in the class time zone', () => {
  expect(classDay(Date.parse('2027-01-07T20:59:59Z'), 'Europe/Istanbul')).toBe('2027-01-07');
  expect(classDay(Date.parse('2027-01-07T21:00:00Z'), 'Europe/Istanbul')).toBe('2027-01-08');
});

test('Sunday belongs to the week that began on the Monday before', () => {
  expect(mondayOf('2027-01-10')).toBe('2027-01-04');
});

test('Monday begins its own week', () => {
  expect(mondayOf('2027-01-11')).toBe('2027-01-11');
});

test('days are added across the end of a year', () => {
  expect(addDays('2026-12-30', 3)).toBe('2027-01-02');
});

test('an earlier day is a negative number of days away', () => {
  expect(daysBetween('2027-01-07', '2027-01-05')).toBe(-2);
});

test.each([
  ['Europe/Istanbul', '2027-01-07', '2027-01-07T15:00:00Z'],
  ['Asia/Kathmandu', '2027-01-07', '2027-01-07T12:15:00Z'],
  ['Europe/Berlin', '2027-03-28', '2027-03-28T16:00:00Z'],
])('18:00 in %s on %s is %s', (timeZone, day, expected) => {
  expect(classInstant(day, 18, timeZone)).toBe(Date.parse(expected));
});
