import { type Firestore, Timestamp } from 'firebase-admin/firestore';

import type { CollectionName } from '@/domain/collections';
import type { Instant } from '@/domain/fields';
import { storedFields } from '@/functions/src/documents';

import { buildCourse } from './buildCourse';

/** Writes one batch, so that the trigger on a message finds its whole thread in place. */
export async function loadCourse(db: Firestore, now: Instant): Promise<void> {
  const { messages, ...collections } = buildCourse(now);
  const batch = db.batch();

  for (const [name, documents] of Object.entries(collections)) {
    for (const document of documents) {
      batch.set(db.doc(`${name}/${document.id}`), storedFields(name as CollectionName, document));
    }
  }
  for (const message of messages) {
    batch.set(db.doc(`threads/${message.threadId}/messages/${message.id}`), {
      ...storedFields('messages', message),
      createdAt: Timestamp.fromMillis(message.createdAt),
    });
  }
  await batch.commit();
}
