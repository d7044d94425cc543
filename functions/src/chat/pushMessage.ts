import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { addresseeOf, type Side, sideOf } from '@/domain/chat/sides';
import { previewOf } from '@/domain/chat/threadSummary';
import type { Message, Thread } from '@/domain/documents/chat';
import type { Language, User } from '@/domain/documents/people';

import { readAll, readOne } from '../documents';
import { pushTo } from '../push/pushTo';
import type { PushContent, PushSender } from '../push/types';
import { PUSH_WORDING } from '../push/wording';

async function peopleOn(db: Firestore, thread: Thread, side: Side): Promise<User[]> {
  const users = db.collection('users');
  const userId = side === 'learner' ? thread.learnerId : thread.teacherId;
  if (userId === null) return readAll('users', await users.where('role', '==', 'support').get());
  const user = readOne('users', await users.doc(userId).get());
  return user && sideOf(user, thread) === side ? [user] : [];
}

function contentOf(message: Message, thread: Thread, language: Language): PushContent {
  const wording = PUSH_WORDING[language];
  const staffName = thread.teacherName ?? wording.support;
  return {
    title: message.senderId === thread.learnerId ? thread.learnerName : staffName,
    body: previewOf(message).preview || wording.photo,
    target: { kind: 'chat', id: thread.id },
  };
}

/** True for only one of the runs that ask. */
function claimPush(messageRef: DocumentReference): Promise<boolean> {
  return messageRef.firestore.runTransaction(async (transaction) => {
    const saved = await transaction.get(messageRef);
    if (!saved.exists || saved.get('pushed')) return false;
    transaction.update(messageRef, { pushed: true });
    return true;
  });
}

/** Tells the other side of a person's message, once. System messages are not pushed. */
export async function pushMessage(
  db: Firestore,
  message: Message,
  sendPush: PushSender,
): Promise<void> {
  if (message.senderId === null) return;
  const threadRef = db.collection('threads').doc(message.threadId);
  const thread = readOne('threads', await threadRef.get());
  if (!thread) return;

  const addressees = await peopleOn(db, thread, addresseeOf(message, thread));
  const listening = addressees.filter(({ notify, pushToken }) => notify.chat && pushToken);
  if (listening.length === 0) return;
  if (!(await claimPush(threadRef.collection('messages').doc(message.id)))) return;

  await Promise.all(
    listening.map((user) => pushTo(db, user, contentOf(message, thread, user.language), sendPush)),
  );
}
