import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { useTask } from '@/hooks/useTask';
import type { PushPermission } from '@/services/types';

const queryKey = ['pushPermission'];

/** Checked on each return to the app, as it may have been changed in the phone's settings. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useServices();
  return useQuery({ queryKey, queryFn: () => push.getPermission(), refetchOnWindowFocus: 'always' })
    .data;
}

/** Opens the system's own question. */
export function useAskPermission(): () => void {
  const { push } = useServices();
  const { queryClient } = useSession();
  return useTask(async () => {
    queryClient.setQueryData(queryKey, await push.requestPermission());
  }).run;
}
