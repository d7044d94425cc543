import { limit, orderBy, where } from 'firebase/firestore';

import { useUser } from '@/contexts/session';
import type { MotivationDelivery } from '@/domain/documents/motivation';
import { derived, type Loadable } from '@/hooks/loadable';
import { useLive } from '@/hooks/useLive';

const MOST_IN_A_DAY = 3;

/** The latest day's messages, since a personal one can arrive together with the class's. */
export function useLatestDeliveries(): Loadable<MotivationDelivery[]> {
  const userId = useUser().id;
  const recent = useLive<MotivationDelivery[]>(
    ['motivationDeliveries', 'latest'],
    (database, watcher) =>
      database.watchList(
        'motivationDeliveries',
        [where('userId', '==', userId), orderBy('deliveredAt', 'desc'), limit(MOST_IN_A_DAY)],
        watcher,
      ),
    { keep: true },
  );
  const latestDay = recent.data
    ?.map(({ sendOn }) => sendOn)
    .sort()
    .at(-1);
  const latest = recent.data?.filter(({ sendOn }) => sendOn === latestDay);
  return derived([recent], latest);
}
