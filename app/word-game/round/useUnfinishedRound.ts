import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useClass } from '@/contexts/classes';
import { useSession } from '@/contexts/session';
import type { GameMode } from '@/domain/documents/wordGame';
import type { Round } from '@/domain/word-game/round';

import { unfinishedRound } from './savedRound';

/** The round that was left half-way, looked up whenever the caller's screen comes into view. */
export function useUnfinishedRound(mode: GameMode): Round | null {
  const { storage } = useSession();
  const classId = useClass().id;
  const [round, setRound] = useState<Round | null>(null);
  useFocusEffect(
    useCallback(() => {
      setRound(unfinishedRound(storage, classId, mode)?.round ?? null);
    }, [storage, classId, mode]),
  );
  return round;
}
