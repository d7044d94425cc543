import { useMemo } from 'react';

import { useSession } from '@/contexts/session';
import { type ReviewWord, wordsToReviewAfterUnconfirmed } from '@/domain/word-game/review';
import { derived, type Loadable } from '@/hooks/loadable';
import { useMirror } from '@/hooks/useMirror';
import { useWaitingActions } from '@/hooks/useOutbox';

import { useClassSentences } from '../useSentences';

/** Most missed first. Answers that have not been sent yet already count. */
export function useWordsToReview(): Loadable<ReviewWord[]> {
  const userId = useSession().uid;
  const sentences = useClassSentences();
  const words = useMirror('wrongWords', { userId });
  const unconfirmed = useWaitingActions('answer');

  // Kept apart from the list, so that an answer does not cost a pass over the whole coursebook.
  const sentencesById = useMemo(
    () => sentences.data && new Map(sentences.data.map((sentence) => [sentence.id, sentence])),
    [sentences.data],
  );
  const toReview = useMemo(() => {
    // The signal may have gone before the server's list first arrived; a miss still shows at once.
    const knowsSomething = words.data !== undefined || unconfirmed.length > 0;
    if (!knowsSomething || !sentencesById) return undefined;
    return wordsToReviewAfterUnconfirmed(words.data ?? [], unconfirmed, { userId, sentencesById });
  }, [words.data, unconfirmed, userId, sentencesById]);

  return derived([sentences, words], toReview);
}
