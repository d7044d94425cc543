import { useEffect } from 'react';

import { usePhoneStorage, useServices } from '@/contexts/services';
import { useInForeground } from '@/hooks/useInView';
import { useOnline } from '@/hooks/useOnline';
import { holdsToken, silencePhone } from '@/services/pushToken';

/** While nobody is signed in, finishes the release that a sign-out with no signal left undone. */
export function PushCleanUp(): null {
  const { push, reportError } = useServices();
  const phoneStorage = usePhoneStorage();
  const online = useOnline();
  const inForeground = useInForeground();

  useEffect(() => {
    if (holdsToken(phoneStorage)) silencePhone(push, phoneStorage).catch(reportError);
  }, [inForeground, online, phoneStorage, push, reportError]);

  return null;
}
