import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { DEFAULT_TIME_ZONE } from '@/domain/classTime';
import { newLeaderboardRow, rowAfterRewards } from '@/domain/coins/leaderboard';
import { type Reward, totalCoins } from '@/domain/coins/rewards';
import type { LeaderboardRow } from '@/domain/documents/coins';
import type { User } from '@/domain/documents/people';

import { type Call, refuse } from './callable';
import { readOne, storedFields } from './documents';

export type Account = { user: User; row: LeaderboardRow; timeZone: string };

/** Read outside the transaction, so that classmates do not queue for a lock on their class. */
async function readTimeZone(db: Firestore, user: User): Promise<string> {
  const classId = user.classId ?? user.pastClassIds.at(-1);
  if (!classId) return DEFAULT_TIME_ZONE;
  const schoolClass = readOne('classes', await db.collection('classes').doc(classId).get());
  return schoolClass?.timeZone ?? DEFAULT_TIME_ZONE;
}

/** The caller's account. Refuses anyone who is not a learner. */
export async function readAccount({ db, uid }: Call, transaction: Transaction): Promise<Account> {
  const [userSnapshot, rowSnapshot] = await transaction.getAll(
    db.collection('users').doc(uid),
    db.collection('leaderboard').doc(uid),
  );
  const user = userSnapshot && readOne('users', userSnapshot);
  if (!user) refuse('noAccount');
  if (user.role !== 'learner') refuse('notLearner');

  const timeZone = await readTimeZone(db, user);
  const row = rowSnapshot && readOne('leaderboard', rowSnapshot);
  return { user, timeZone, row: row ?? newLeaderboardRow(user, user.createdAt, timeZone) };
}

/**
 * Writes the CoinEvents, the balance and the leaderboard row together, marks the learner active and
 * returns the new balance. A reward that was paid before fails the transaction.
 */
export function payRewards(
  { db, now }: Call,
  transaction: Transaction,
  { user, row, timeZone }: Account,
  rewards: Reward[],
): number {
  const earned = rewards.filter(({ amount }) => amount > 0);
  const coins = user.coins + totalCoins(earned);
  transaction.update(db.collection('users').doc(user.id), { coins, lastActiveAt: now });
  if (earned.length === 0) return coins;

  for (const reward of earned) {
    transaction.create(
      db.collection('coinEvents').doc(reward.id),
      storedFields('coinEvents', { ...reward, userId: user.id, classId: user.classId }),
    );
  }
  transaction.set(
    db.collection('leaderboard').doc(user.id),
    storedFields('leaderboard', rowAfterRewards(row, earned, timeZone)),
  );
  return coins;
}
