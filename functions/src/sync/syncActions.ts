import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { CallableInput, SyncReply } from '@/domain/callables';
import { type ChangedRecords, RECORD_COLLECTIONS } from '@/domain/sync/batch';
import { receiveAction } from '@/domain/sync/receiveAction';
import { settleActions } from '@/domain/sync/settleActions';

import type { Call } from '../callable';
import { storedFields } from '../documents';
import { payRewards, readAccount } from '../ledger';
import { readStored } from './readStored';

function writeRecords(db: Firestore, transaction: Transaction, changed: ChangedRecords): void {
  for (const collection of RECORD_COLLECTIONS) {
    for (const [id, record] of changed[collection]) {
      transaction.set(db.collection(collection).doc(id), storedFields(collection, record));
    }
  }
}

export async function syncActions(call: Call, input: CallableInput<'sync'>): Promise<SyncReply> {
  const { db, uid, now } = call;
  // Not a refusal, which would drop the actions: they wait for their owner to sign in again.
  if (input.userId !== uid) {
    throw new HttpsError('unauthenticated', 'These actions belong to another account.');
  }
  const received = input.actions.map((sent) => receiveAction(sent, now));
  const actions = received.flatMap(({ action }) => action ?? []);

  return db.runTransaction(async (transaction) => {
    const account = await readAccount(call, transaction);
    const sender = { learner: account.user, timeZone: account.timeZone };
    const findStored = await readStored(db, transaction, actions, sender);

    const { outcomes, changed, rewards } = settleActions(received, sender, findStored);

    writeRecords(db, transaction, changed);
    return { outcomes, coins: payRewards(call, transaction, account, rewards) };
  });
}
