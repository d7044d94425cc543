import { classDay, mondayOf } from '../classTime';
import type { LeaderboardRow } from '../documents/coins';
import type { User } from '../documents/people';
import type { Day, Instant } from '../fields';
import type { Reward } from './rewards';

/** A week is named by its Monday. */
export function classWeek(at: Instant, timeZone: string): Day {
  return mondayOf(classDay(at, timeZone));
}

export function newLeaderboardRow(
  { id, classId, displayName }: Pick<User, 'id' | 'classId' | 'displayName'>,
  now: Instant,
  timeZone: string,
): LeaderboardRow {
  return {
    id,
    classId,
    displayName,
    coins: 0,
    reachedAt: now,
    week: classWeek(now, timeZone),
    weekCoins: 0,
    weekReachedAt: now,
  };
}

function rowAfterReward(
  row: LeaderboardRow,
  { amount, at }: Pick<Reward, 'amount' | 'at'>,
  timeZone: string,
): LeaderboardRow {
  if (amount === 0) return row;
  const allTime = { ...row, coins: row.coins + amount, reachedAt: Math.max(row.reachedAt, at) };
  const week = classWeek(at, timeZone);
  if (week < row.week) return allTime;
  if (week > row.week) return { ...allTime, week, weekCoins: amount, weekReachedAt: at };
  return {
    ...allTime,
    weekCoins: row.weekCoins + amount,
    weekReachedAt: Math.max(row.weekReachedAt, at),
  };
}

/** Coins of a past week that were synced late add to all time only. */
export function rowAfterRewards(
  row: LeaderboardRow,
  rewards: Pick<Reward, 'amount' | 'at'>[],
  timeZone: string,
): LeaderboardRow {
  return rewards.reduce((before, reward) => rowAfterReward(before, reward, timeZone), row);
}

export type Score = Pick<LeaderboardRow, 'id' | 'displayName' | 'coins' | 'reachedAt'>;

/** What a row is ranked by in one week or, given null, over all time. */
export function scoreOf(row: LeaderboardRow, week: Day | null): Score {
  const { id, displayName } = row;
  if (week === null) return { id, displayName, coins: row.coins, reachedAt: row.reachedAt };
  const coins = row.week === week ? row.weekCoins : 0;
  return { id, displayName, coins, reachedAt: row.weekReachedAt };
}
