import { useSession } from '@/contexts/session';
import type { MirroredName } from '@/domain/collections';
import type { Filters } from '@/services/mirror';
import { catchUp } from '@/services/queries';

import type { Loadable } from './loadable';
import { useFetched } from './useFetched';

/** Has data once the server has been asked about a document that the phone's copy lacks. */
export function useSearchFor(name: MirroredName, filters: Filters, id: string): Loadable<null> {
  const session = useSession();
  return useFetched([name, 'missing', id], async () => {
    await catchUp(session, name, filters);
    return null;
  });
}
