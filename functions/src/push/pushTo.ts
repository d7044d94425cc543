import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { User } from '@/domain/documents/people';

import { readOne, storedFields } from '../documents';
import type { PushContent, PushSender } from './types';

async function dropToken(db: Firestore, userId: string, deadToken: string): Promise<void> {
  const userRef = db.collection('users').doc(userId);
  await db.runTransaction(async (transaction) => {
    const user = readOne('users', await transaction.get(userRef));
    // The phone may have registered a new token while the push was on its way.
    if (user?.pushToken !== deadToken) return;
    transaction.update(userRef, storedFields('users', { pushToken: null, pushChannel: null }));
  });
}

/** A failure is logged and not retried: what a push announces is in the app already. */
export async function pushTo(
  db: Firestore,
  { id, pushToken: token, pushChannel: channel }: User,
  content: PushContent,
  sendPush: PushSender,
): Promise<void> {
  if (!token || !channel) return;
  try {
    const outcome = await sendPush({ ...content, token, channel });
    if (outcome === 'deadToken') await dropToken(db, id, token);
  } catch (error) {
    logger.warn('A push was not sent.', { channel, reason: String(error) });
  }
}
