import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/contexts/session';
import type { DocumentOf, MirroredName } from '@/domain/collections';
import type { Filters } from '@/services/mirror';
import { mirrorQuery } from '@/services/queries';

import type { Loadable } from './loadable';

/** `checkOnMount: false` opens a screen on the phone's copy with no request, if there is a copy. */
export type MirrorOptions = { checkOnMount?: boolean };

/**
 * The phone's copy of these documents at once, in no set order and without the deleted ones.
 * It asks for changes when its screen comes into view, and rests while the screen is covered.
 */
export function useMirror<Name extends MirroredName>(
  name: Name,
  filters: Filters,
  { checkOnMount = true }: MirrorOptions = {},
): Loadable<DocumentOf<Name>[]> {
  const query = mirrorQuery(useSession(), name, filters);
  const { data, error, refetch } = useQuery({
    ...query,
    refetchOnMount: checkOnMount,
    subscribed: useIsFocused(),
  });
  return { data: data?.documents, error, refetch };
}
