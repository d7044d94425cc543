import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { storedFields } from '../documents';

/** Firestore's limit for an `in` filter. */
export const MOST_MOVED_AT_ONCE = 30;

/**
 * Files the learners' watch progress under their new class, whose teacher may then read it.
 * The transaction must have read their user documents, which holds off their syncs.
 */
export async function moveProgress(
  db: Firestore,
  transaction: Transaction,
  userIds: string[],
  classId: string | null,
): Promise<void> {
  // Read outside the transaction: a lock on this query would hold up other learners.
  const records = await db
    .collection('lessonProgress')
    .where('userId', 'in', userIds)
    .select()
    .get();
  for (const { ref } of records.docs) {
    transaction.update(ref, storedFields('lessonProgress', { classId }));
  }
}
