import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components/ui';
import { PhoneStorageContext, useServices } from '@/contexts/services';
import { SessionContext } from '@/contexts/session';
import { restoreLanguage } from '@/services/language';
import { createSessionStore, followSignIn } from '@/services/sessionStore';
import { openStorage, type Storage } from '@/services/storage';

import { PushCleanUp } from './notifications/PushCleanUp';
import { SignInScreen } from './sign-in/SignInScreen';
import { SignedIn } from './SignedIn';

/** Opens what is on the phone, then shows the sign-in screen or the signed-in person's app. */
export function Startup(): ReactElement {
  const services = useServices();
  const [sessionStore] = useState(createSessionStore);
  const [phoneStorage, setPhoneStorage] = useState<Storage | null>(null);
  const state = useStore(sessionStore);

  useEffect(() => {
    // An icon takes up no room until its font is there, so the first screen would jump.
    const iconsLoaded = Ionicons.loadFont().catch(services.reportError);
    openStorage('phone', services.reportError)
      .then(async (opened) => {
        await Promise.all([restoreLanguage(opened), iconsLoaded]);
        setPhoneStorage(opened);
      })
      .catch((error: unknown) => sessionStore.setState({ status: 'failed', error }, true));
  }, [services, sessionStore]);

  useEffect(() => {
    if (phoneStorage) return followSignIn(sessionStore, services, phoneStorage);
  }, [phoneStorage, services, sessionStore]);

  if (state.status === 'failed') throw state.error;
  if (state.status === 'starting') return <Screen>{null}</Screen>;
  return (
    <PhoneStorageContext value={phoneStorage}>
      {state.status === 'signedOut' ? (
        <>
          <SignInScreen />
          <PushCleanUp />
        </>
      ) : (
        <SessionContext key={state.session.uid} value={state.session}>
          <QueryClientProvider client={state.session.queryClient}>
            <SignedIn />
          </QueryClientProvider>
        </SessionContext>
      )}
    </PhoneStorageContext>
  );
}
