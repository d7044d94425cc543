import { onlineManager } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/services';
import { type SignedInUser, UserContext, useSession } from '@/contexts/session';
import type { Loadable } from '@/hooks/loadable';
import { useLive } from '@/hooks/useLive';
import { showToast } from '@/hooks/useToast';
import { refetchCutOff } from '@/services/queries';
import { dropCachedData, dropCacheOfClasses } from '@/services/staleCaches';

import { ClassesProvider } from './ClassesProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { Navigation } from './navigation/Navigation';
import { AccountDeletionProvider, useAccountDeletion } from './profile/AccountDeletion';
import { DeletionScreen } from './profile/DeletionScreen';
import { AccountLoading } from './sign-in/AccountLoading';
import { WelcomeScreen } from './sign-in/WelcomeScreen';

export function SignedIn(): ReactElement {
  const { reportError } = useServices();
  const { storage, queryClient } = useSession();

  // Cached data that crashes a screen would do so again before newer data could replace it.
  function startAfresh(): void {
    if (!onlineManager.isOnline()) return;
    void dropCachedData(storage);
    queryClient.clear();
  }

  return (
    <ErrorBoundary reportError={reportError} beforeRetry={startAfresh}>
      <AccountDeletionProvider>
        <AccountScreens />
      </AccountDeletionProvider>
    </ErrorBoundary>
  );
}

function AccountScreens(): ReactElement {
  const account = useAccount();
  const deletion = useAccountDeletion();
  useRefusalNotice();

  const user = account.data;
  if (user === undefined) return <AccountLoading from={account} />;
  if (user === null) return deletion.requested ? <DeletionScreen /> : <WelcomeScreen />;
  return (
    <UserContext value={user}>
      {/* Another role or class starts again from Home: the open screens belong to the old one. */}
      <ClassesProvider key={`${user.role}/${user.classId}`}>
        <Navigation />
      </ClassesProvider>
    </UserContext>
  );
}

/** Null until the person has given their name and level. */
function useAccount(): Loadable<SignedInUser | null> {
  const { uid, outbox, storage, queryClient } = useSession();
  return useLive<SignedInUser | null>(
    ['users', uid],
    (database, { next, error }) =>
      database.watchOne('users', uid, {
        error,
        next: (user) => {
          if (!user) return next(null);
          const { coins, lastActiveAt, ...signedInUser } = user;
          outbox.noteBalance(coins);
          void dropCacheOfClasses(storage, user.pastClassIds);
          // This also runs when a signal is back that the phone never reported as lost.
          void refetchCutOff(queryClient);
          next(signedInUser);
        },
      }),
    { keep: true },
  );
}

function useRefusalNotice(): void {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const refusal = useStore(outbox.state, (state) => state.refusal);
  useEffect(() => {
    if (!refusal) return;
    showToast(t('errors.notCounted', { reason: t(`errors.refused.${refusal}`) }), 'wrong');
    outbox.state.setState({ refusal: null });
  }, [outbox, refusal, t]);
}
