import { onAuthStateChanged, signOut } from 'firebase/auth';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
} from 'react';
import { z } from 'zod/v3';

import { required } from '@/contexts/required';
import { usePhoneStorage, useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { useShowError } from '@/hooks/useErrors';
import { useStored } from '@/hooks/useStored';
import { type Task, useTask } from '@/hooks/useTask';
import { requireConnection } from '@/services/connection';
import { refusalOf } from '@/services/errors';
import { silencePhone } from '@/services/pushToken';

export const DELETION_REQUESTED = 'deletionRequested';

/** `requested` outlives a restart: with no reply, the server may have begun all the same. */
type AccountDeletion = Task<void> & { requested: boolean };

const DeletionContext = createContext<AccountDeletion | null>(null);

export function useAccountDeletion(): AccountDeletion {
  return required(useContext(DeletionContext), 'account deletion');
}

/** Stands above the screens, which vanish with the user's document long before the server replies. */
export function AccountDeletionProvider({ children }: { children: ReactNode }): ReactElement {
  const { firebase } = useServices();
  const { callServer } = useSession();
  const showError = useShowError();
  const [requested, setRequested] = useStored(DELETION_REQUESTED, z.boolean(), false);
  useEraseFromPhone();

  async function deleteAccount(): Promise<void> {
    requireConnection();
    setRequested(true);
    await callServer('deleteAccount', {});
    await signOut(firebase.auth);
  }

  function onError(error: unknown): void {
    if (refusalOf(error)) setRequested(false);
    showError(error);
  }

  const deletion = useTask(deleteAccount, { onError });
  return <DeletionContext value={{ ...deletion, requested }}>{children}</DeletionContext>;
}

/** Waits for the sign-out, not the reply: Firebase also signs a deleted account out by itself. */
function useEraseFromPhone(): void {
  const { firebase, mediaCache, push, reportError } = useServices();
  const { storage, chatOutbox } = useSession();
  const phoneStorage = usePhoneStorage();

  const eraseIfRequested = useEffectEvent(() => {
    if (storage.read(DELETION_REQUESTED) !== true) return;
    const steps = [
      chatOutbox.clear(),
      storage.clear(),
      mediaCache.clear(),
      silencePhone(push, phoneStorage),
    ];
    Promise.all(steps).catch(reportError);
  });

  useEffect(
    () =>
      onAuthStateChanged(firebase.auth, (login) => {
        if (!login) eraseIfRequested();
      }),
    [firebase.auth],
  );
}
