import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod/v3';

import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import type { MotivationDelivery } from '@/domain/documents/motivation';
import { useInView } from '@/hooks/useInView';
import { useOnline } from '@/hooks/useOnline';
import { useStored } from '@/hooks/useStored';
import { isConnectionError } from '@/services/errors';

type Plays = {
  isPlayed: (delivery: MotivationDelivery) => boolean;
  markPlayed: (delivery: MotivationDelivery) => void;
};

const deliveryIdsSchema = z.array(z.string());

/** A play is noted on the phone at once, and stays there until the server has answered for it. */
export function usePlays(): Plays {
  const { database } = useSession();
  const { reportError } = useServices();
  const online = useOnline();
  const inView = useInView();
  const [unsent, setUnsent] = useStored('unsentMotivationPlays', deliveryIdsSchema, []);
  const [oldest] = unsent;
  const forget = useEffectEvent((sent: string) => setUnsent(unsent.filter((id) => id !== sent)));

  useEffect(() => {
    if (!oldest || !online || !inView) return;
    database.update('motivationDeliveries', oldest, { played: true }).then(
      () => forget(oldest),
      (error: unknown) => {
        reportError(error);
        if (!isConnectionError(error)) forget(oldest);
      },
    );
  }, [database, inView, oldest, online, reportError]);

  function isPlayed({ id, played }: MotivationDelivery): boolean {
    return played || unsent.includes(id);
  }

  function markPlayed(delivery: MotivationDelivery): void {
    if (!isPlayed(delivery)) setUnsent([...unsent, delivery.id]);
  }

  return { isPlayed, markPlayed };
}
