import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { newSupportThread } from '@/domain/chat/newThreads';
import { DEFAULT_TIME_ZONE } from '@/domain/classTime';
import { newLeaderboardRow } from '@/domain/coins/leaderboard';
import type { User } from '@/domain/documents/people';

import { storedFields } from '../documents';

/** Saves the learner, and gives them a leaderboard row and a support thread if they have none. */
export async function saveLearner(
  db: Firestore,
  transaction: Transaction,
  learner: User,
): Promise<void> {
  const row = newLeaderboardRow(learner, learner.createdAt, DEFAULT_TIME_ZONE);
  const thread = newSupportThread(learner);
  const savedRow = await transaction.get(db.collection('leaderboard').doc(row.id));
  const savedThread = await transaction.get(db.collection('threads').doc(thread.id));

  transaction.set(db.collection('users').doc(learner.id), storedFields('users', learner));
  if (!savedRow.exists) transaction.create(savedRow.ref, storedFields('leaderboard', row));
  if (!savedThread.exists) transaction.create(savedThread.ref, storedFields('threads', thread));
}
