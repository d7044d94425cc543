import { useNavigation } from '@react-navigation/native';

import { useSession } from '@/contexts/session';
import type { Thread } from '@/domain/documents/chat';
import { cacheKeyOf, type DataKey } from '@/hooks/useFetched';
import { useLive } from '@/hooks/useLive';
import { refusalOf } from '@/services/errors';

function keyOf(threadId: string): DataKey {
  return ['threads', 'one', threadId];
}

/** Undefined until it is known, and null when it is gone. */
export function useThread(threadId: string): Thread | null | undefined {
  const { data, error } = useLive<Thread | null>(
    keyOf(threadId),
    (database, watcher) => database.watchOne('threads', threadId, watcher),
    { keep: true },
  );
  // The rules cannot tell whose a missing thread was, so they refuse it.
  return refusalOf(error) === 'notAllowed' ? null : data;
}

/** Opens a thread with what is already known of it, so that its name shows with no signal. */
export function useOpenThread(): (thread: Thread) => void {
  const { queryClient } = useSession();
  const navigation = useNavigation();
  return (thread) => {
    queryClient.setQueryData([cacheKeyOf(keyOf(thread.id))], thread);
    navigation.navigate('Thread', { threadId: thread.id });
  };
}
