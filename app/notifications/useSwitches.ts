import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services';
import { useSession, useUser } from '@/contexts/session';
import { type User, userSchema } from '@/domain/documents/people';
import { useShowError } from '@/hooks/useErrors';
import type { Session } from '@/services/session';

import { useReachable } from './useReachable';

const UNSAVED = 'notifications/unsavedSwitches';

type Switches = User['notify'];

function useUnsaved(): Switches | null {
  const { storage } = useSession();
  const { data } = useQuery<Switches | null>({
    queryKey: [UNSAVED],
    queryFn: skipToken,
    initialData: () => userSchema.shape.notify.safeParse(storage.read(UNSAVED)).data ?? null,
  });
  return data ?? null;
}

function keepUnsaved({ queryClient, storage }: Session, switches: Switches | null): Promise<void> {
  queryClient.setQueryData([UNSAVED], switches);
  return storage.write(UNSAVED, switches);
}

/** A change holds on this phone at once, and waits on disk for `useSaveSwitches`. */
export function useSwitches(): [Switches, (switches: Switches) => void] {
  const session = useSession();
  const showError = useShowError();
  const { notify } = useUser();
  return [useUnsaved() ?? notify, (next) => void keepUnsaved(session, next).catch(showError)];
}

export function useSaveSwitches(): void {
  const { reportError } = useServices();
  const session = useSession();
  const unsaved = useUnsaved();
  const reachable = useReachable();

  useEffect(() => {
    async function save(notify: Switches): Promise<void> {
      await session.database.update('users', session.uid, { notify });
      const changedAgain = session.queryClient.getQueryData([UNSAVED]) !== notify;
      if (!changedAgain) await keepUnsaved(session, null);
    }

    if (unsaved && reachable) save(unsaved).catch(reportError);
  }, [reachable, reportError, session, unsaved]);
}
