import { where } from 'firebase/firestore';

import { useClass } from '@/contexts/classes';
import type { User } from '@/domain/documents/people';
import { compareNames } from '@/domain/names';

import type { Loadable } from './loadable';
import { useFetched } from './useFetched';

/** For the teacher: the learners of her chosen class, by name. */
export function useClassLearners(): Loadable<User[]> {
  const classId = useClass().id;
  return useFetched(
    ['users', 'inClass', classId],
    async (database) => {
      const learners = await database.list('users', [where('classId', '==', classId)]);
      return learners.sort((first, second) => compareNames(first.displayName, second.displayName));
    },
    { keep: true },
  );
}
