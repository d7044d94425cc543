import type { StudyAssignment } from '@/domain/documents/study';
import { isOpenAndUnsubmitted } from '@/domain/study/work';
import { derived, type Loadable } from '@/hooks/loadable';

import { useStudyAgenda } from './useStudyAgenda';

/** A linked learner's published assignments that they have not submitted. */
export function useUnsubmittedAssignments(): Loadable<StudyAssignment[]> {
  const agenda = useStudyAgenda();
  const unsubmitted = agenda.data?.all.filter(isOpenAndUnsubmitted).map((work) => work.assignment);
  return derived([agenda], unsubmitted);
}
