import { execFileSync } from 'node:child_process';

/** Jest cannot change its own time zone, so the expression runs in a process of its own. */
function onAPhoneIn(timeZone, expression) {
  const program = `const { dayOf, noonOn } = require('./services/phone/calendarDay.ts'); ${expression}`;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', program], {
    env: { TZ: timeZone },
    encoding: 'utf8',
  }).trim();
}

test('west of Greenwich the calendar opens on the given day', () => {
  expect(onAPhoneIn('America/Los_Angeles', "noonOn('2027-01-01').toDateString()")).toBe(
    'Fri Jan 01 2027',
  );
});

test('east of Greenwich a day picked at its midnight stays that day', () => {
  expect(onAPhoneIn('Europe/Istanbul', 'dayOf(new Date(2027, 0, 1))')).toBe('2027-01-01');
});
