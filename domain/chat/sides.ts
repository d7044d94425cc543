import type { Message, Thread } from '../documents/chat';
import type { User } from '../documents/people';

export type Side = 'learner' | 'staff';

/** Null for someone who has no part in the thread. */
export function sideOf(user: Pick<User, 'id' | 'role'>, thread: Thread): Side | null {
  if (user.id === thread.learnerId) return 'learner';
  if (thread.kind === 'support') return user.role === 'support' ? 'staff' : null;
  return user.role === 'teacher' && user.id === thread.teacherId ? 'staff' : null;
}

/** A system message has no sender, and is for the learner. */
export function addresseeOf(
  message: Pick<Message, 'senderId'>,
  thread: Pick<Thread, 'learnerId'>,
): Side {
  return message.senderId === thread.learnerId ? 'staff' : 'learner';
}

/** Support agents share their threads, so one can read what a colleague wrote. */
export type Author = 'you' | 'colleague' | 'otherSide';

export function authorFor(
  userId: string,
  { senderId }: Pick<Message, 'senderId'>,
  { learnerId }: Pick<Thread, 'learnerId'>,
): Author {
  if (senderId === userId) return 'you';
  const fromStaff = senderId !== null && senderId !== learnerId;
  return fromStaff && userId !== learnerId ? 'colleague' : 'otherSide';
}

export function unreadFor(userId: string, thread: Thread): number {
  return userId === thread.learnerId ? thread.learnerUnread : thread.staffUnread;
}
