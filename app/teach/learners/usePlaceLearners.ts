import { useSession } from '@/contexts/session';
import type { CallableInput } from '@/domain/callables';
import { type Task, useTask } from '@/hooks/useTask';

const TIME_PER_LEARNER_MS = 500;

type Placing = CallableInput<'placeLearners'>;

/** `onPlaced` is called before the lists refresh, which may take the caller off the screen. */
export function usePlaceLearners(onPlaced: (placing: Placing) => void): Task<Placing> {
  const { callServer } = useSession();
  return useTask(
    async (placing: Placing) => {
      await callServer('placeLearners', placing, placing.learnerIds.length * TIME_PER_LEARNER_MS);
      onPlaced(placing);
    },
    { changes: ['users', 'leaderboard', 'lessonProgress', 'threads'] },
  );
}
