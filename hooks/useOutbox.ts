import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/contexts/session';
import type { Action, ActionOf } from '@/domain/actions';

export type Coins = { confirmed: number; pending: number };

export function useCoins(): Coins {
  return useStore(
    useSession().outbox.state,
    useShallow(({ confirmedCoins, entries }) => ({
      confirmed: confirmedCoins,
      pending: entries.reduce((sum, { coins }) => sum + coins, 0),
    })),
  );
}

/** The learner's actions of these kinds that the server has not answered for, oldest first. */
export function useWaitingActions<Kind extends Action['kind']>(...kinds: Kind[]): ActionOf<Kind>[] {
  function isWanted(action: Action): action is ActionOf<Kind> {
    return kinds.some((kind) => kind === action.kind);
  }
  return useStore(
    useSession().outbox.state,
    useShallow(({ entries }) => entries.map(({ action }) => action).filter(isWanted)),
  );
}
