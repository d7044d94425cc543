import { where } from 'firebase/firestore';

import { useClass, useClasses } from '@/contexts/classes';
import { addDays } from '@/domain/classTime';
import type { StudyAssignment } from '@/domain/documents/study';
import type { AssignedLesson } from '@/domain/videos/tracking';
import { derived, type Loadable } from '@/hooks/loadable';
import { useFetched } from '@/hooks/useFetched';
import { useMirror } from '@/hooks/useMirror';

import { useClassVideos } from '../teach/lessons/useClassVideos';

const DAYS_SHOWN_AFTER_DUE = 2;
const MOST_SHOWN = 6;

type DueWork = AssignedLesson | { assignment: StudyAssignment; lesson: null };

/** The chosen class's open assignments of both kinds, soonest first. */
export function useDueWork(): Loadable<DueWork[]> {
  const { today } = useClasses();
  const study = useMirror('studyAssignments', { classId: useClass().id });
  const videos = useClassVideos();
  if (!study.data || !videos.data) return derived<DueWork[]>([study, videos], undefined);

  const toWatch = videos.data.assigned.filter(({ assignment }) => assignment.assignedOn <= today);
  const toStudy = study.data
    .filter(({ status }) => status === 'published')
    .map((assignment) => ({ assignment, lesson: null }));

  const shown = [...toStudy, ...toWatch]
    .filter(({ assignment }) => addDays(assignment.dueOn, DAYS_SHOWN_AFTER_DUE) >= today)
    .sort(
      (first, second) => Date.parse(first.assignment.dueOn) - Date.parse(second.assignment.dueOn),
    )
    .slice(0, MOST_SHOWN);
  return derived([study, videos], shown);
}

export function useSubmittedCount({ id, classId }: StudyAssignment): number | undefined {
  const submitted = [
    where('classId', '==', classId),
    where('assignmentId', '==', id),
    where('state', '==', 'submitted'),
  ];
  return useFetched(
    ['submissions', 'submittedCount', id],
    (database) => database.count('submissions', submitted),
    { keep: true },
  ).data;
}
