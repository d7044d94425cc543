import { useMemo } from 'react';

import { useClass } from '@/contexts/classes';
import { useUser } from '@/contexts/session';
import type { Sentence } from '@/domain/documents/wordGame';
import { availableSentences } from '@/domain/word-game/selectSentences';
import { derived, type Loadable } from '@/hooks/loadable';
import { type MirrorOptions, useMirror } from '@/hooks/useMirror';

export function useClassSentences(options?: MirrorOptions): Loadable<Sentence[]> {
  return useMirror('sentences', { classId: useClass().id }, options);
}

/** Those on the pages that the learner has reached. */
export function useAvailableSentences(options?: MirrorOptions): Loadable<Sentence[]> {
  const { currentPage } = useUser();
  const sentences = useClassSentences(options);
  const available = useMemo(
    () => sentences.data && availableSentences(sentences.data, currentPage),
    [sentences.data, currentPage],
  );
  return derived([sentences], available);
}
