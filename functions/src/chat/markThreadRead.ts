import { addresseeOf, sideOf } from '@/domain/chat/sides';

import { callable, refuse } from '../callable';
import { readAll, readOne } from '../documents';
import { requireUser } from '../people/access';
import { unreadIn } from './refreshThread';

export const markThreadRead = callable('markThreadRead', async (call, { threadId }) => {
  const { db, now } = call;
  const reader = await requireUser(call);
  const threadRef = db.collection('threads').doc(threadId);

  await db.runTransaction(async (transaction) => {
    const thread = readOne('threads', await transaction.get(threadRef)) ?? refuse('notFound');
    const side = sideOf(reader, thread) ?? refuse('notAllowed');
    const unread = readAll('messages', await transaction.get(unreadIn(threadRef)));

    for (const { id } of unread.filter((message) => addresseeOf(message, thread) === side)) {
      transaction.update(threadRef.collection('messages').doc(id), { readAt: now });
    }
    transaction.update(threadRef, side === 'learner' ? { learnerUnread: 0 } : { staffUnread: 0 });
  });
});
