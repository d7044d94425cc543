import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/contexts/session';
import type { CollectionName } from '@/domain/collections';
import type { Database } from '@/services/database';

import type { Loadable } from './loadable';

/** The collection comes first, so that a change to it refreshes the query. */
export type DataKey = [CollectionName, ...(string | number | boolean | null)[]];

/** `keep` also holds the result on the phone, for a start with no signal. Keep only small results. */
export type KeepOption = { keep?: boolean };

export function cacheKeyOf(key: DataKey): string {
  return `query/${key.join('/')}`;
}

/** A plain query, asked again when its screen comes into view. */
export function useFetched<Data>(
  key: DataKey,
  fetch: (database: Database) => Promise<Data>,
  { keep = false }: KeepOption = {},
): Loadable<Data> {
  const { database, storage } = useSession();
  const { data, error, refetch } = useQuery({
    queryKey: key,
    queryFn: async () => {
      const fetched = await fetch(database);
      if (keep) void storage.writeCache({ [cacheKeyOf(key)]: fetched });
      return fetched;
    },
    initialData: () => storage.readCache<Data>(cacheKeyOf(key)),
    initialDataUpdatedAt: 0,
    subscribed: useIsFocused(),
  });
  return { data, error, refetch };
}
