import { limit, orderBy, where } from 'firebase/firestore';

import { useClassSentences } from '@/app/word-game/useSentences';
import { useClass } from '@/contexts/classes';
import { type MissedSentence, mostMissedSentences } from '@/domain/sentences/mostMissedSentences';
import { derived, type Loadable } from '@/hooks/loadable';
import { useFetched } from '@/hooks/useFetched';

export const MISSES_COUNTED = 500;

export function useMostMissed(): Loadable<MissedSentence[]> {
  const classId = useClass().id;
  const sentences = useClassSentences();
  const misses = useFetched(['gameAnswers', 'misses', classId], (database) =>
    database.list('gameAnswers', [
      where('classId', '==', classId),
      where('correct', '==', false),
      orderBy('at', 'desc'),
      limit(MISSES_COUNTED),
    ]),
  );
  return derived(
    [sentences, misses],
    misses.data && sentences.data && mostMissedSentences(misses.data, sentences.data),
  );
}
