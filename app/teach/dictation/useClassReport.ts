import { orderBy, where } from 'firebase/firestore';
import { useMemo } from 'react';

import { useClass } from '@/contexts/classes';
import { type ClassReport, classReport } from '@/domain/dictation/reports';
import type { DictationItem } from '@/domain/documents/practice';
import { derived, type Loadable } from '@/hooks/loadable';
import { useClassLearners } from '@/hooks/useClassLearners';
import { useFetched } from '@/hooks/useFetched';

/** How the teacher's chosen class has done at one clip. */
export function useClassReport(item: DictationItem): Loadable<ClassReport> {
  const classId = useClass().id;
  const learners = useClassLearners();
  const results = useFetched(['practiceResults', 'ofItem', classId, item.id], (database) =>
    database.list('practiceResults', [
      where('classId', '==', classId),
      where('itemId', '==', item.id),
      orderBy('at', 'desc'),
    ]),
  );
  const report = useMemo(
    () => learners.data && results.data && classReport(item, learners.data, results.data),
    [item, learners.data, results.data],
  );
  return derived([learners, results], report);
}
