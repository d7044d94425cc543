import type { Thread } from '../documents/chat';
import { without } from './pages';

export const MOST_UNREAD_THREADS = 25;

/**
 * Older pages are fetched once, so only the live `unread` shows what has been read since.
 * While that list is full, a thread outside it may still be unread.
 */
export function withLiveCounts(threads: Thread[], unread: Thread[]): Thread[] {
  if (unread.length >= MOST_UNREAD_THREADS) return threads;
  return threads.map(
    (thread) => unread.find(({ id }) => id === thread.id) ?? { ...thread, staffUnread: 0 },
  );
}

/** A class's reminders are posted together, and would bury a learner's question. */
export function unreadFirst(threads: Thread[], unread: Thread[]): Thread[] {
  return [...unread, ...without(threads, unread)];
}
