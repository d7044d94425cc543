import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { refreshThread } from '../../chat/refreshThread';
import { deleteAll } from './deleteAll';
import { orphanedFiles } from './orphanedFiles';

/** The other side's pictures are not in the person's own folder, which is removed whole. */
async function noteOthersPictures(threadRef: DocumentReference, uid: string): Promise<void> {
  const pictures = await threadRef.collection('messages').where('imageUrl', '!=', null).get();
  await Promise.all(
    pictures.docs
      .filter((message) => message.get('senderId') !== uid)
      .map((message) => orphanedFiles(threadRef.firestore).add({ path: message.get('imageUrl') })),
  );
}

async function eraseThreads(
  db: Firestore,
  side: 'learnerId' | 'teacherId',
  uid: string,
): Promise<void> {
  const threads = await db.collection('threads').where(side, '==', uid).select().get();
  await Promise.all(
    threads.docs.map(async ({ ref }) => {
      await noteOthersPictures(ref, uid);
      // Emptied first: `recursiveDelete` drops the thread even when it fails on a message, and a
      // second attempt would then not find that message.
      await deleteAll(ref.collection('messages'));
      await db.recursiveDelete(ref);
    }),
  );
}

/** A support agent's replies stand in threads that belong to the learners, and those stay. */
async function eraseReplies(db: Firestore, uid: string): Promise<void> {
  const replies = await db
    .collectionGroup('messages')
    .where('senderId', '==', uid)
    .select('threadId')
    .get();
  const threadIds = new Set<string>(replies.docs.map((reply) => reply.get('threadId')));
  await Promise.all(
    [...threadIds].map(async (threadId) => {
      const messages = db.collection('threads').doc(threadId).collection('messages');
      await deleteAll(messages.where('senderId', '==', uid));
      await refreshThread(db, threadId);
    }),
  );
}

export async function eraseChat(db: Firestore, uid: string): Promise<void> {
  await eraseThreads(db, 'learnerId', uid);
  await eraseThreads(db, 'teacherId', uid);
  await eraseReplies(db, uid);
}
