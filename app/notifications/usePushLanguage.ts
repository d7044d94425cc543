import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/services';
import { useSession, useUser } from '@/contexts/session';
import type { Language } from '@/domain/documents/people';
import { useLanguage } from '@/hooks/useLanguage';

import { useReachable } from './useReachable';

/** The server words its pushes in the language on the user's document. */
export function usePushLanguage(): void {
  const { reportError } = useServices();
  const { database } = useSession();
  const user = useUser();
  const [appLanguage] = useLanguage();
  const reachable = useReachable();

  // A change to the document is not answered, or two phones would undo each other for ever.
  const save = useEffectEvent((language: Language) => {
    if (language !== user.language)
      database.update('users', user.id, { language }).catch(reportError);
  });

  useEffect(() => {
    if (reachable) save(appLanguage);
  }, [appLanguage, reachable]);
}
