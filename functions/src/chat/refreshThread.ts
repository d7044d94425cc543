import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

import { threadSummary } from '@/domain/chat/threadSummary';

import { readAll, readOne, storedFields } from '../documents';

export function unreadIn(threadRef: DocumentReference): Query {
  return threadRef.collection('messages').where('readAt', '==', null);
}

/** Works the summary out from the messages, so that a repeated or late run is still right. */
export function refreshThread(db: Firestore, threadId: string): Promise<void> {
  const threadRef = db.collection('threads').doc(threadId);
  const newest = threadRef.collection('messages').orderBy('createdAt', 'desc').limit(1);

  return db.runTransaction(async (transaction) => {
    const thread = readOne('threads', await transaction.get(threadRef));
    if (!thread) return;
    const [latest] = readAll('messages', await transaction.get(newest));
    const unread = readAll('messages', await transaction.get(unreadIn(threadRef)));
    transaction.update(threadRef, storedFields('threads', threadSummary(thread, latest, unread)));
  });
}
