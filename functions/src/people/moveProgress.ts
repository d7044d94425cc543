import type { Firestore } from 'firebase-admin/firestore';

import { readOne, storedFields } from '../documents';

/** Files a learner's watch progress under their present class, whose teacher may then read it. */
export function moveProgress(db: Firestore, userId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const user = readOne('users', await transaction.get(db.collection('users').doc(userId)));
    if (!user) return;
    const { classId } = user;
    // The lock on the user holds off their syncs. Locking this query too makes classmates collide.
    const records = db.collection('lessonProgress').where('userId', '==', userId);
    const progress = await records.select('classId').get();
    for (const { ref } of progress.docs.filter((record) => record.get('classId') !== classId)) {
      transaction.update(ref, storedFields('lessonProgress', { classId }));
    }
  });
}
