import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useSession } from '@/contexts/session';
import { PATIENCE_MS } from '@/services/connection';
import type { Database, Watcher } from '@/services/database';
import { NoConnectionError } from '@/services/errors';

import type { Loadable } from './loadable';
import { cacheKeyOf, type DataKey, type KeepOption } from './useFetched';
import { useOnline } from './useOnline';

const RETRY_MS = 30_000;

type Watch<Data> = (database: Database, watcher: Watcher<Data>) => (() => void) | void;

/** A query that the server keeps up to date for as long as the caller is mounted. */
export function useLive<Data>(
  key: DataKey,
  watch: Watch<Data>,
  { keep = false }: KeepOption = {},
): Loadable<Data> {
  const { database, storage, queryClient } = useSession();
  const online = useOnline();
  const cacheKey = cacheKeyOf(key);
  const [attempt, setAttempt] = useState(0);
  const [error, setError] = useState<Error | null>(null);
  const startWatching = useEffectEvent((watcher: Watcher<Data>) => watch(database, watcher));

  const { data } = useQuery<Data>({
    queryKey: [cacheKey],
    queryFn: skipToken,
    initialData: () => storage.readCache<Data>(cacheKey),
  });

  useEffect(() => {
    // With no signal a listener stays silent, which would leave a first load waiting for ever.
    const patience = setTimeout(() => setError(new NoConnectionError()), PATIENCE_MS);
    let stop: ReturnType<Watch<Data>>;
    let retry: ReturnType<typeof setTimeout> | undefined;

    function listen(): void {
      stop = startWatching({
        next: (value) => {
          clearTimeout(patience);
          setError(null);
          queryClient.setQueryData([cacheKey], value);
          if (keep) void storage.writeCache({ [cacheKey]: value });
        },
        error: (failure) => {
          clearTimeout(patience);
          setError(failure);
          // An error ends a listener for good, and no retry button shows while there is data.
          retry = setTimeout(listen, RETRY_MS);
        },
      });
    }

    listen();
    return () => {
      clearTimeout(patience);
      clearTimeout(retry);
      stop?.();
      setError(null);
    };
  }, [attempt, cacheKey, keep, queryClient, storage]);

  return {
    data,
    error: online || data !== undefined ? error : new NoConnectionError(),
    refetch: async () => setAttempt(attempt + 1),
  };
}
