import { limit, orderBy, type QueryConstraint, where } from 'firebase/firestore';

import { useClass } from '@/contexts/classes';
import type { PracticeResult } from '@/domain/documents/practice';
import type { StudyAssignment, Submission } from '@/domain/documents/study';
import { latestDueFirst } from '@/domain/study/order';
import { type ReviewWord, wordsToReview } from '@/domain/word-game/review';
import { derived, type Loadable } from '@/hooks/loadable';
import { useFetched } from '@/hooks/useFetched';
import { useMirror } from '@/hooks/useMirror';
import type { Database } from '@/services/database';

const LATEST_PRACTICE_RESULTS = 20;

export type StudyResult = { assignment: StudyAssignment; submission: Submission | undefined };
export type TitledResult = PracticeResult & { title: string | undefined };

/** The rules let a teacher ask only for records that name her class. */
function recordsOf(learnerId: string, classId: string): QueryConstraint[] {
  return [where('classId', '==', classId), where('userId', '==', learnerId)];
}

/** Every assignment that the class was given, latest first. */
export function useStudyResults(learnerId: string): Loadable<StudyResult[]> {
  const classId = useClass().id;
  const assignments = useMirror('studyAssignments', { classId });
  const submissions = useFetched(['submissions', 'ofLearner', classId, learnerId], (database) =>
    database.list('submissions', recordsOf(learnerId, classId)),
  );
  const results = assignments.data
    ?.filter(({ status }) => status !== 'draft')
    .sort(latestDueFirst)
    .map((assignment) => ({
      assignment,
      submission: submissions.data?.find(({ assignmentId }) => assignmentId === assignment.id),
    }));
  return derived([assignments, submissions], submissions.data && results);
}

async function withTitle(database: Database, result: PracticeResult): Promise<TitledResult> {
  const title =
    result.kind === 'listening'
      ? (await database.get('listeningItems', result.itemId))?.title
      : (await database.get('dictationItems', result.itemId))?.transcript;
  return { ...result, title };
}

export function usePracticeResults(learnerId: string): Loadable<TitledResult[]> {
  const classId = useClass().id;
  return useFetched(['practiceResults', 'ofLearner', classId, learnerId], async (database) => {
    const latest = await database.list('practiceResults', [
      ...recordsOf(learnerId, classId),
      orderBy('at', 'desc'),
      limit(LATEST_PRACTICE_RESULTS),
    ]);
    return Promise.all(latest.map((result) => withTitle(database, result)));
  });
}

export function useWrongWords(learnerId: string): Loadable<ReviewWord[]> {
  const classId = useClass().id;
  const sentences = useMirror('sentences', { classId });
  const words = useFetched(['wrongWords', 'ofLearner', classId, learnerId], (database) =>
    database.list('wrongWords', [...recordsOf(learnerId, classId), where('cleared', '==', false)]),
  );
  return derived(
    [sentences, words],
    words.data && sentences.data && wordsToReview(words.data, sentences.data),
  );
}
