import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/contexts/session';
import type { Action, ActionOf } from '@/domain/actions';
import type { OutboxEntry } from '@/services/outboxStorage';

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

function ignoreChanges(): () => void {
  return () => undefined;
}

/**
 * The learner's actions of these kinds that the server has not answered for, oldest first.
 * It rests while its screen is covered, so that a tap does not rebuild the lists underneath.
 */
export function useWaitingActions<Kind extends Action['kind']>(...kinds: Kind[]): ActionOf<Kind>[] {
  function isWanted(action: Action): action is ActionOf<Kind> {
    return kinds.some((kind) => kind === action.kind);
  }
  const { state } = useSession().outbox;
  const wantedIn = useShallow((entries: OutboxEntry[]) =>
    entries.map(({ action }) => action).filter(isWanted),
  );
  const subscribe = useIsFocused() ? state.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => wantedIn(state.getState().entries));
}
