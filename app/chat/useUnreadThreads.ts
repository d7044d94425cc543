import { useUser } from '@/contexts/session';
import { unreadFor } from '@/domain/chat/sides';
import type { Thread } from '@/domain/documents/chat';
import type { Loadable } from '@/hooks/loadable';

import { useFollowedThreads } from './useFollowedThreads';

/** Newest first. Staff see 25 at a time; more come in as those are read. */
export function useUnreadThreads(): Loadable<Thread[]> {
  const { id } = useUser();
  const threads = useFollowedThreads();
  return { ...threads, data: threads.data?.filter((thread) => unreadFor(id, thread) > 0) };
}
