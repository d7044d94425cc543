import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { reminderBody } from '@/domain/chat/reminderBody';
import type { Reminder } from '@/domain/documents/chat';
import type { User } from '@/domain/documents/people';
import { teacherThreadId } from '@/domain/ids';

import { storedFields } from '../documents';

type Posting = { messageId: string; teacherId: string; reminder: Reminder };

/** Posts in the learner's thread with their teacher, unless it holds that message id already. */
export async function postReminder(
  db: Firestore,
  learner: User,
  { messageId, teacherId, reminder }: Posting,
): Promise<void> {
  const threadRef = db.collection('threads').doc(teacherThreadId(learner.id, teacherId));
  const messageRef = threadRef.collection('messages').doc(messageId);
  const fields = storedFields('messages', {
    threadId: threadRef.id,
    clientId: messageId,
    senderId: null,
    body: reminderBody(reminder, learner.language),
    imageUrl: null,
    reminder,
    readAt: null,
  });

  await db.runTransaction(async (transaction) => {
    const [thread, posted] = await transaction.getAll(threadRef, messageRef);
    if (!thread?.exists || posted?.exists) return;
    transaction.create(messageRef, { ...fields, createdAt: FieldValue.serverTimestamp() });
  });
}
