import { useState } from 'react';

import { useServices } from '@/contexts/services';
import { withPatience } from '@/services/connection';

type Pull = { refreshing: boolean; onRefresh: (() => void) | undefined };

/** Spins only for the person's own pull, never for a fetch in the background. */
export function usePullToRefresh(refetch: (() => Promise<unknown>) | undefined): Pull {
  const { reportError } = useServices();
  const [refreshing, setRefreshing] = useState(false);
  if (!refetch) return { refreshing, onRefresh: undefined };
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      withPatience(refetch())
        .catch(reportError)
        .finally(() => setRefreshing(false));
    },
  };
}
