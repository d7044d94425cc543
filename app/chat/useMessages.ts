import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession, useUser } from '@/contexts/session';
import type { Message } from '@/domain/documents/chat';
import { useOnline } from '@/hooks/useOnline';
import { messagesPath } from '@/services/chat/messageServer';
import type { UnsentMessage } from '@/services/chat/unsentMessages';

import { type Paged, usePages } from './usePages';

export function useMessages(threadId: string): Paged<Message> {
  // The staff's hundreds of threads would not fit in the phone's storage.
  const keep = useUser().role === 'learner';
  return usePages(
    { name: 'messages', path: messagesPath(threadId), filters: [], newestBy: 'createdAt' },
    { keep },
  );
}

/** Newest first, like the messages. */
export function useUnsentMessages(threadId: string): UnsentMessage[] {
  return useStore(
    useSession().chatOutbox.state,
    useShallow(({ unsent }) => unsent.filter((message) => message.threadId === threadId).reverse()),
  );
}

export function useIsSending(threadId: string): boolean {
  const { state } = useSession().chatOutbox;
  const sending = useStore(state, ({ byThread }) => byThread[threadId]?.sending ?? false);
  return useOnline() && sending;
}
