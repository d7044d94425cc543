import { getAuth } from 'firebase-admin/auth';

import { newLearner } from '@/domain/people/newLearner';

import { callable, refuse } from '../callable';
import { accountDeletions } from './deletion/accountDeletions';
import { findLogin } from './logins';
import { saveLearner } from './saveLearner';

export const register = callable('register', async ({ db, uid, email, now }, introduction) => {
  // A sign-in token stays valid for up to an hour after its account is deleted.
  if (!(await findLogin(getAuth(), { uid }))) refuse('noAccount');

  await db.runTransaction(async (transaction) => {
    const deletion = await transaction.get(accountDeletions(db).doc(uid));
    if (deletion.exists) refuse('noAccount');
    const registered = await transaction.get(db.collection('users').doc(uid));
    if (registered.exists) return;

    const learner = newLearner({ ...introduction, id: uid, email, createdAt: now });
    await saveLearner(db, transaction, learner);
  });
});
