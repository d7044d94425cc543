import { where } from 'firebase/firestore';

import { useUser } from '@/contexts/session';
import type { Thread } from '@/domain/documents/chat';
import { threadsOf } from '@/services/chat/threadQueries';

import { type Paged, usePages } from './usePages';

/** A teacher's or support's threads that hold a message. */
export function useStaffThreads(): Paged<Thread> {
  const filters = [threadsOf(useUser()), where('lastMessageAt', '>', 0)];
  return usePages(
    { name: 'threads', path: 'threads', filters, newestBy: 'lastMessageAt' },
    { keep: true },
  );
}
