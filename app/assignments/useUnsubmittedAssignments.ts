import { useClass } from '@/contexts/classes';
import { useUser } from '@/contexts/session';
import type { StudyAssignment } from '@/domain/documents/study';
import { derived, type Loadable } from '@/hooks/loadable';
import { useMirror } from '@/hooks/useMirror';

/** A linked learner's published assignments that they have not submitted. */
export function useUnsubmittedAssignments(): Loadable<StudyAssignment[]> {
  const classId = useClass().id;
  const assignments = useMirror('studyAssignments', { classId, status: ['published', 'closed'] });
  const submissions = useMirror('submissions', { userId: useUser().id });
  const submittedIds = submissions.data
    ?.filter(({ state }) => state === 'submitted')
    .map(({ assignmentId }) => assignmentId);
  const unsubmitted =
    submittedIds &&
    assignments.data?.filter(
      ({ id, status }) => status === 'published' && !submittedIds.includes(id),
    );
  return derived([assignments, submissions], unsubmitted);
}
