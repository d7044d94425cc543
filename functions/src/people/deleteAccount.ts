import { getAuth } from 'firebase-admin/auth';

import { callable, refuse } from '../callable';
import { accountDeletions } from './deletion/accountDeletions';
import { eraseAccount } from './deletion/eraseAccount';
import { hasLearners } from './roster';

export const deleteAccount = callable('deleteAccount', async ({ db, uid, now }) => {
  // The user goes first: without it, nothing that arrives from here on is accepted.
  await db.runTransaction(async (transaction) => {
    if (await hasLearners(db, transaction, uid)) refuse('classHasLearners');
    transaction.set(accountDeletions(db).doc(uid), { requestedAt: now });
    transaction.delete(db.collection('users').doc(uid));
    transaction.delete(db.collection('leaderboard').doc(uid));
  });
  await eraseAccount(db, getAuth(), uid);
});
