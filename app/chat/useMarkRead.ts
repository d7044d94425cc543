import { useEffect } from 'react';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { unreadFor } from '@/domain/chat/sides';
import type { Thread } from '@/domain/documents/chat';
import { useInView } from '@/hooks/useInView';
import { useOnline } from '@/hooks/useOnline';

/** Marks the thread read while it is in view, and again as messages arrive. */
export function useMarkRead(thread: Thread | null | undefined): void {
  const { reportError } = useServices();
  const { uid, callServer } = useSession();
  const inView = useInView();
  const online = useOnline();
  const threadId = thread && unreadFor(uid, thread) > 0 ? thread.id : null;
  const lastMessageAt = thread?.lastMessageAt;

  useEffect(() => {
    if (threadId && inView && online) callServer('markThreadRead', { threadId }).catch(reportError);
  }, [callServer, inView, lastMessageAt, online, reportError, threadId]);
}
