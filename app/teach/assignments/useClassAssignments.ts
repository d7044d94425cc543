import { type QueryConstraint, where } from 'firebase/firestore';
import { useId } from 'react';

import { useClass } from '@/contexts/classes';
import { useSession } from '@/contexts/session';
import type { Question, StudyAssignment } from '@/domain/documents/study';
import { type ClassResults, classResults } from '@/domain/study/classResults';
import { latestDueFirst } from '@/domain/study/order';
import { audioPathsOf } from '@/domain/study/questions';
import { derived, type Loadable } from '@/hooks/loadable';
import { useClassLearners } from '@/hooks/useClassLearners';
import { useFetched } from '@/hooks/useFetched';
import { useMirror } from '@/hooks/useMirror';
import type { Database } from '@/services/database';

export type SavedAssignment = StudyAssignment & { questions: Question[] };

function belongingTo({ id, classId }: Pick<StudyAssignment, 'id' | 'classId'>): QueryConstraint[] {
  return [where('classId', '==', classId), where('assignmentId', '==', id)];
}

/** The chosen class's assignments, drafts included, the latest due first. */
export function useClassAssignments(): Loadable<StudyAssignment[]> {
  const assignments = useMirror('studyAssignments', { classId: useClass().id });
  return derived([assignments], assignments.data && [...assignments.data].sort(latestDueFirst));
}

/**
 * With its questions in order, or null once deleted. It is read afresh for each visit, as a form
 * filled from an old copy would save over newer work.
 */
export function useSavedAssignment(id: string): Loadable<SavedAssignment | null> {
  const classId = useClass().id;
  const visit = useId();
  return useFetched(['questions', id, visit], async (database) => {
    const [assignment, found] = await Promise.all([
      database.get('studyAssignments', id),
      database.list('questions', belongingTo({ id, classId })),
    ]);
    if (!assignment || assignment.deleted) return null;
    const byId = new Map(found.map((question) => [question.id, question]));
    const questions = assignment.prompts.flatMap((prompt) => byId.get(prompt.id) ?? []);
    return { ...assignment, questions };
  });
}

export function useClassResults(assignment: StudyAssignment): Loadable<ClassResults> {
  const roster = useClassLearners();
  const submissions = useFetched(['submissions', 'of', assignment.id], (database) =>
    database.list('submissions', belongingTo(assignment)),
  );
  const results =
    roster.data && submissions.data && classResults(assignment, roster.data, submissions.data);
  return derived([roster, submissions], results);
}

export async function fetchAudioPaths(
  database: Database,
  assignment: StudyAssignment,
): Promise<(string | null)[]> {
  return audioPathsOf(await database.list('questions', belongingTo(assignment)));
}

export function useDeleteAssignment(assignment: StudyAssignment): () => Promise<void> {
  const { database, callServer, media } = useSession();
  return async () => {
    // Read first: the questions, which alone name the audio files, go with the assignment.
    const paths = await fetchAudioPaths(database, assignment);
    await callServer('deleteAssignment', { assignmentId: assignment.id });
    media.discard(paths);
  };
}
