import { where } from 'firebase/firestore';
import { useMemo } from 'react';

import { useUser } from '@/contexts/session';
import { unreadFirst, withLiveCounts } from '@/domain/chat/staffThreads';
import type { Thread } from '@/domain/documents/chat';
import { threadsOf } from '@/services/chat/threadQueries';

import { useFollowedThreads } from './useFollowedThreads';
import { type Paged, usePages } from './usePages';

/** A teacher's or support's threads that hold a message. */
export function useStaffThreads(): Paged<Thread> {
  const user = useUser();
  const unread = useFollowedThreads().data;
  const filters = [threadsOf(user), where('lastMessageAt', '>', 0)];
  const paged = usePages(
    { name: 'threads', path: 'threads', filters, newestBy: 'lastMessageAt' },
    { keep: true },
  );

  // A list at its end asks for more whenever it is given a new array.
  const data = useMemo(() => {
    if (!paged.data || !unread) return paged.data;
    const threads = withLiveCounts(paged.data, unread);
    return user.role === 'teacher' ? unreadFirst(threads, unread) : threads;
  }, [paged.data, unread, user.role]);

  return { ...paged, data };
}
