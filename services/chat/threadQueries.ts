import { limit, orderBy, type QueryConstraint, where } from 'firebase/firestore';

import { MOST_UNREAD_THREADS } from '@/domain/chat/staffThreads';
import type { User } from '@/domain/documents/people';

type Viewer = Pick<User, 'id' | 'role'>;

export function threadsOf({ id, role }: Viewer): QueryConstraint {
  if (role === 'support') return where('kind', '==', 'support');
  return where(role === 'teacher' ? 'teacherId' : 'learnerId', '==', id);
}

/** A learner has only a few threads. Staff have hundreds, so they follow the newest unread. */
export function followedThreadsOf(viewer: Viewer): QueryConstraint[] {
  if (viewer.role === 'learner') return [threadsOf(viewer)];
  return [
    threadsOf(viewer),
    where('staffUnread', '>', 0),
    orderBy('lastMessageAt', 'desc'),
    orderBy('staffUnread', 'desc'),
    limit(MOST_UNREAD_THREADS),
  ];
}
