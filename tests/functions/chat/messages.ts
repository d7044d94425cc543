import { Timestamp } from 'firebase-admin/firestore';

import { teacherThreadId } from '@/domain/ids';
import { readAll, readOne } from '@/functions/src/documents';
import { db, freshId } from '@/tests/support';

export function threadOf(learner) {
  return teacherThreadId(learner.id, learner.teacher.id);
}

export async function aMessage(threadId, sender, fields = {}) {
  const added = await db.collection(`threads/${threadId}/messages`).add({
    threadId,
    clientId: freshId(),
    senderId: sender.id,
    body: 'Hello',
    imageUrl: null,
    reminder: null,
    createdAt: Timestamp.now(),
    readAt: null,
    ...fields,
  });
  return readOne('messages', await added.get());
}

export async function messagesIn(threadId) {
  return readAll(
    'messages',
    await db.collection(`threads/${threadId}/messages`).orderBy('createdAt').get(),
  );
}
