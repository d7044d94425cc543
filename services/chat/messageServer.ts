import {
  addDoc,
  collection,
  limit,
  serverTimestamp,
  waitForPendingWrites,
  where,
} from 'firebase/firestore';

import { requireConnection, withPatience } from '../connection';
import type { Database } from '../database';
import type { UnsentMessage } from './unsentMessages';

export type MessageServer = {
  has: (message: UnsentMessage) => Promise<boolean>;
  /** If the signal drops it stays pending, and Firestore finishes it on reconnect. */
  add: (message: UnsentMessage) => Promise<void>;
};

export function messagesPath(threadId: string): string {
  return `threads/${threadId}/messages`;
}

export function connectMessages(database: Database, senderId: string): MessageServer {
  async function has({ threadId, clientId }: UnsentMessage): Promise<boolean> {
    requireConnection();
    // Firestore may still hold this very write, from before a sign-out.
    await withPatience(waitForPendingWrites(database.db));
    const found = await withPatience(
      database.fetch(messagesPath(threadId), [where('clientId', '==', clientId), limit(1)]),
    );
    return !found.empty;
  }

  async function add({ threadId, clientId, body, imageUrl }: UnsentMessage): Promise<void> {
    await addDoc(collection(database.db, messagesPath(threadId)), {
      threadId,
      clientId,
      senderId,
      body,
      imageUrl,
      reminder: null,
      createdAt: serverTimestamp(),
      readAt: null,
    });
  }

  return { has, add };
}
