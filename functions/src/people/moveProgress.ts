import type { Firestore } from 'firebase-admin/firestore';

import { storedFields } from '../documents';
import { readUsers } from './roster';

const MOST_IDS_IN_QUERY = 30;

function moveGroup(db: Firestore, userIds: string[]): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const users = await readUsers(db, transaction, userIds);
    // The lock on the users holds off their syncs. Locking this query too would hold up others.
    const records = db.collection('lessonProgress').where('userId', 'in', userIds);
    for (const record of (await records.select('userId', 'classId').get()).docs) {
      const user = users.find(({ id }) => id === record.get('userId'));
      if (!user || user.classId === record.get('classId')) continue;
      transaction.update(record.ref, storedFields('lessonProgress', { classId: user.classId }));
    }
  });
}

/** Files learners' watch progress under their present class, whose teacher may then read it. */
export async function moveProgress(db: Firestore, userIds: string[]): Promise<void> {
  for (let start = 0; start < userIds.length; start += MOST_IDS_IN_QUERY) {
    await moveGroup(db, userIds.slice(start, start + MOST_IDS_IN_QUERY));
  }
}
