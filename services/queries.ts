import { QueryCache, QueryClient, type UseQueryOptions } from '@tanstack/react-query';

import type { MirroredName } from '@/domain/collections';

import { withPatience } from './connection';
import type { Database } from './database';
import { isConnectionError, NoConnectionError } from './errors';
import { type Copy, type Filters, Mirror } from './mirror';
import type { Storage } from './storage';
import type { ReportError } from './types';

const FRESH_FOR_MS = 15_000;

export type Sources = { database: Database; storage: Storage; queryClient: QueryClient };

/** A dropped request may get through at once. No signal, or a stall, has had its wait already. */
function isWorthRepeating(error: unknown): boolean {
  return isConnectionError(error) && !(error instanceof NoConnectionError);
}

export function createQueryClient(reportError: ReportError): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => reportError(error) }),
    defaultOptions: {
      // Offline, a request fails at once and says why, instead of pausing unseen.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: FRESH_FOR_MS,
        retry: (failures, error) => failures < 1 && isWorthRepeating(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Asks again for whatever the screen in view could not load for want of a signal. */
export function refetchCutOff(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { type: 'active', predicate: ({ state }) => isConnectionError(state.error) },
    { cancelRefetch: false },
  );
}

export function mirrorQuery<Name extends MirroredName>(
  { database, storage, queryClient }: Sources,
  name: Name,
  filters: Filters,
): UseQueryOptions<Copy<Name>> {
  const mirror = new Mirror(database, storage, name, filters);
  const queryKey = [name, mirror.key];
  return {
    queryKey,
    queryFn: () => mirror.update(queryClient.getQueryData<Copy<Name>>(queryKey)),
    initialData: () => mirror.stored(),
    initialDataUpdatedAt: 0,
    structuralSharing: false,
    gcTime: Infinity,
  };
}

/** Resolves once the mirror holds everything written before this call. Rejects on a stall. */
export async function catchUp(
  sources: Sources,
  name: MirroredName,
  filters: Filters,
): Promise<void> {
  const { queryClient } = sources;
  const query = { ...mirrorQuery(sources, name, filters), staleTime: 0 };
  // A fetch under way may have been answered before the write, so it is only waited out.
  if (queryClient.isFetching({ queryKey: query.queryKey })) {
    await withPatience(queryClient.prefetchQuery(query));
  }
  await withPatience(queryClient.fetchQuery(query));
}
