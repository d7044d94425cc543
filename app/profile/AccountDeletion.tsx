import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { z } from 'zod/v3';

import { required } from '@/contexts/required';
import { useSession } from '@/contexts/session';
import { useShowError } from '@/hooks/useErrors';
import { useStored } from '@/hooks/useStored';
import { type Task, useTask } from '@/hooks/useTask';
import { DELETION_REQUESTED } from '@/services/clearUpAfter';
import { requireConnection } from '@/services/connection';
import { refusalOf } from '@/services/errors';

/** `requested` outlives a restart: with no reply, the server may have begun all the same. */
type AccountDeletion = Task<void> & { requested: boolean };

const DeletionContext = createContext<AccountDeletion | null>(null);

export function useAccountDeletion(): AccountDeletion {
  return required(useContext(DeletionContext), 'account deletion');
}

/** Stands above the screens, which vanish with the user's document long before the server replies. */
export function AccountDeletionProvider({ children }: { children: ReactNode }): ReactElement {
  const { callServer, signOut } = useSession();
  const showError = useShowError();
  const [requested, setRequested] = useStored(DELETION_REQUESTED, z.boolean(), false);

  async function deleteAccount(): Promise<void> {
    requireConnection();
    setRequested(true);
    await callServer('deleteAccount', {});
    await signOut();
  }

  function onError(error: unknown): void {
    if (refusalOf(error)) setRequested(false);
    showError(error);
  }

  const deletion = useTask(deleteAccount, { onError });
  return <DeletionContext value={{ ...deletion, requested }}>{children}</DeletionContext>;
}
