import { useDeferredValue, useMemo } from 'react';

import { useClasses } from '@/contexts/classes';
import { useUser } from '@/contexts/session';
import { type ClipProgress, progressOfClips } from '@/domain/clips/progress';
import type { Clip } from '@/domain/documents/practice';
import { type PracticeAction, practiceResultOf } from '@/domain/sync/practiceResult';
import { derived, type Loadable } from '@/hooks/loadable';
import { useMirror } from '@/hooks/useMirror';

/** Lays the attempts that still wait in the outbox over those that the server has graded. */
export function useClipProgress<Item extends Clip, Attempt extends PracticeAction>(
  items: Loadable<Item[]>,
  inOutbox: Attempt[],
  accuracyOf: (item: Item, attempt: Attempt) => number,
): Loadable<ClipProgress<Item>[]> {
  const { id, classId } = useUser();
  const { today, timeZone } = useClasses();
  const results = useMirror('practiceResults', { userId: id });
  // A new attempt's own result is drawn first; the tile and the list grade it afterwards.
  const waiting = useDeferredValue(inOutbox);

  const progress = useMemo(() => {
    const clips = items.data;
    if (!clips || !results.data) return undefined;
    const pending = waiting.flatMap((attempt) => {
      const item = clips.find((clip) => clip.id === attempt.itemId);
      if (!item) return [];
      const accuracyPct = accuracyOf(item, attempt);
      return practiceResultOf(attempt, { learner: { id, classId }, timeZone, accuracyPct });
    });
    return progressOfClips(clips, [...pending, ...results.data], today);
  }, [accuracyOf, classId, id, items.data, results.data, timeZone, today, waiting]);

  return derived([items, results], progress);
}
