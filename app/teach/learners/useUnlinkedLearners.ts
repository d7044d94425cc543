import { where } from 'firebase/firestore';

import type { User } from '@/domain/documents/people';
import type { Loadable } from '@/hooks/loadable';
import { useLive } from '@/hooks/useLive';

export type UnlinkedGroup = 'waiting' | 'dismissed';

/** The school's learners who have no class, live and newest first. */
export function useUnlinkedLearners(group: UnlinkedGroup): Loadable<User[]> {
  const filters = [
    where('role', '==', 'learner'),
    where('classId', '==', null),
    where('dismissed', '==', group === 'dismissed'),
  ];
  return useLive<User[]>(
    ['users', group],
    (database, { next, error }) =>
      database.watchList('users', filters, {
        error,
        next: (found) => next(found.sort((first, second) => second.createdAt - first.createdAt)),
      }),
    { keep: true },
  );
}
