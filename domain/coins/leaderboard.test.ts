import { inIstanbul, MONDAY, SUNDAY, TIME_ZONE } from '@/tests/fixtures/time';

import { newLeaderboardRow, rowAfterRewards, scoreOf } from './leaderboard';

const elif = { id: 'elif', classId: 'evening', displayName: 'Elif' };
const newRow = newLeaderboardRow(elif, inIstanbul(SUNDAY, '09:00'), TIME_ZONE);
const lateSunday = { amount: 10, at: inIstanbul(SUNDAY, '23:59') };
const earlyMonday = { amount: 5, at: inIstanbul(MONDAY, '00:00') };

test('a new learner has no coins in the present week', () => {
  expect(newRow).toMatchObject({ coins: 0, weekCoins: 0, week: '2026-03-02' });
});

test('the week starts again at midnight on Monday in class time', () => {
  const row = rowAfterRewards(newRow, [lateSunday, earlyMonday], TIME_ZONE);

  expect(row).toMatchObject({ coins: 15, week: MONDAY, weekCoins: 5 });
});

test('coins of a past week that arrive late add to all time only', () => {
  const row = rowAfterRewards(newRow, [earlyMonday, lateSunday], TIME_ZONE);

  expect(row).toMatchObject({ coins: 15, week: MONDAY, weekCoins: 5 });
});

test('a total is reached with its latest coin, whichever arrives last', () => {
  const noon = { amount: 10, at: inIstanbul(MONDAY, '12:00') };

  const row = rowAfterRewards(newRow, [noon, earlyMonday], TIME_ZONE);

  expect(row).toMatchObject({ reachedAt: noon.at, weekReachedAt: noon.at });
});

test('a reward of nothing does not cost a learner their place in a tie', () => {
  expect(rowAfterRewards(newRow, [{ ...lateSunday, amount: 0 }], TIME_ZONE)).toEqual(newRow);
});

test("last week's coins score nothing in the new week", () => {
  const row = rowAfterRewards(newRow, [lateSunday], TIME_ZONE);

  expect(scoreOf(row, MONDAY).coins).toBe(0);
});
