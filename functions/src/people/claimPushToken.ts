import { callable, refuse } from '../callable';

export const claimPushToken = callable('claimPushToken', ({ db, uid }, { token, channel }) =>
  db.runTransaction(async (transaction) => {
    const users = db.collection('users');
    const caller = await transaction.get(users.doc(uid));
    if (!caller.exists) refuse('noAccount');
    const holders = await transaction.get(users.where('pushToken', '==', token));

    for (const { ref } of holders.docs.filter(({ id }) => id !== uid)) {
      transaction.update(ref, { pushToken: null, pushChannel: null });
    }
    transaction.update(caller.ref, { pushToken: token, pushChannel: channel });
  }),
);
