import { useClass, useClasses } from '@/contexts/classes';
import { useSession, useUser } from '@/contexts/session';
import { type Agenda, currentStudyAssignment } from '@/domain/currentAssignment';
import type { StudyAssignment } from '@/domain/documents/study';
import { latestDueFirst } from '@/domain/study/order';
import { type Work, workOn } from '@/domain/study/work';
import { derived, type Loadable } from '@/hooks/loadable';
import { useMirror } from '@/hooks/useMirror';
import type { Filters } from '@/services/mirror';

import { readDraft } from './phoneDraft';

export type StudyAgenda = Agenda<Work> & {
  /** The latest due first. */
  all: Work[];
};

export function visibleIn(classId: string): Filters {
  return { classId, status: ['published', 'closed'] };
}

/** A linked learner's assignments, with the drafts on this phone laid over the server's. */
export function useStudyAgenda(): Loadable<StudyAgenda> {
  const { storage } = useSession();
  const { id: userId, joinedOn } = useUser();
  const { today } = useClasses();
  const classId = useClass().id;
  const assignments = useMirror('studyAssignments', visibleIn(classId));
  const submissions = useMirror('submissions', { userId });
  const sources = [assignments, submissions];
  if (!assignments.data || !submissions.data) return derived<StudyAgenda>(sources, undefined);

  const byAssignment = new Map(submissions.data.map((found) => [found.assignmentId, found]));
  function withAnswers(assignment: StudyAssignment): Work {
    const submission = byAssignment.get(assignment.id) ?? null;
    return workOn(assignment, submission, readDraft(storage, assignment.id));
  }

  const agenda = currentStudyAssignment(assignments.data, submissions.data, { today, joinedOn });
  return derived(sources, {
    current: agenda.current && withAnswers(agenda.current.assignment),
    otherUnfinished: agenda.otherUnfinished.map(({ assignment }) => withAnswers(assignment)),
    all: [...assignments.data].sort(latestDueFirst).map(withAnswers),
  });
}
