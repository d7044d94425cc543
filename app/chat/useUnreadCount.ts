import { useUser } from '@/contexts/session';
import { unreadFor } from '@/domain/chat/sides';

import { useFollowedThreads } from './useFollowedThreads';

export function useUnreadCount(): number {
  const { id } = useUser();
  const { data: threads = [] } = useFollowedThreads();
  return threads.reduce((sum, thread) => sum + unreadFor(id, thread), 0);
}
