import { useUser } from '@/contexts/session';
import type { Thread } from '@/domain/documents/chat';
import type { Loadable } from '@/hooks/loadable';
import { useLive } from '@/hooks/useLive';
import { followedThreadsOf } from '@/services/chat/threadQueries';

function newestFirst(first: Thread, second: Thread): number {
  return (second.lastMessageAt ?? 0) - (first.lastMessageAt ?? 0);
}

/** All of a learner's threads, or the staff's unread ones, newest first. Callers share one query. */
export function useFollowedThreads(): Loadable<Thread[]> {
  const user = useUser();
  return useLive<Thread[]>(
    ['threads', 'followed', user.role],
    (database, { next, error }) =>
      database.watchList('threads', followedThreadsOf(user), {
        error,
        next: (threads) => next(threads.sort(newestFirst)),
      }),
    { keep: true },
  );
}
