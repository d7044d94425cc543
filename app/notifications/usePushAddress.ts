import { useEffect } from 'react';

import { usePhoneStorage, useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { takeToken } from '@/services/pushToken';

import { usePushPermission } from './usePushPermission';
import { useReachable } from './useReachable';

/** Pushes go to the phone on which the person last opened the app. */
export function usePushAddress(): void {
  const { push, reportError } = useServices();
  const phoneStorage = usePhoneStorage();
  const { uid, database, callServer } = useSession();
  const permission = usePushPermission();
  const reachable = useReachable();

  useEffect(() => {
    if (permission !== 'granted' || !reachable) return;
    let wanted = true;

    async function register(): Promise<void> {
      const address = await takeToken(push, phoneStorage);
      const user = await database.get('users', uid);
      if (wanted && user?.pushToken !== address.token) await callServer('claimPushToken', address);
    }

    register().catch(reportError);
    return () => {
      wanted = false;
    };
  }, [callServer, database, permission, phoneStorage, push, reachable, reportError, uid]);
}
