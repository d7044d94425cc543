import { useRef } from 'react';

import { useSession } from '@/contexts/session';
import type { NewAction } from '@/domain/actions';
import { type ClipProgress, coinsForAttempt } from '@/domain/clips/progress';
import { useShowError } from '@/hooks/useErrors';

export type SavedAttempt = { actionId: string; accuracyPct: number; coins: number };

type SaveAttempt = (action: NewAction, accuracyPct: number) => Promise<SavedAttempt | null>;

/** Puts one attempt in the outbox. It gives null for a second tap, and after showing a failure. */
export function useSaveAttempt(clip: ClipProgress): SaveAttempt {
  const { outbox } = useSession();
  const showError = useShowError();
  const taken = useRef(false);

  return async (action, accuracyPct) => {
    if (taken.current) return null;
    taken.current = true;
    try {
      const coins = coinsForAttempt(clip, accuracyPct);
      const { id } = await outbox.add(action, { coins });
      return { actionId: id, accuracyPct, coins };
    } catch (error) {
      taken.current = false;
      showError(error);
      return null;
    }
  };
}
