import { useSession } from '@/contexts/session';

/** Sends what is waiting, and asks again for everything that the screen in view shows. */
export function useRefreshScreen(): () => Promise<unknown> {
  const { queryClient, outbox } = useSession();
  return () => Promise.all([outbox.sendNow(), queryClient.refetchQueries({ type: 'active' })]);
}
