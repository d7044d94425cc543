import { recordId } from '@/domain/ids';
import { lockedSubmission } from '@/domain/study/lockedSubmission';
import { answersFit } from '@/domain/study/marking';

import { callable, refuse } from '../callable';
import { readOne, storedFields } from '../documents';
import { readAccount } from '../ledger';
import { readQuestions } from './readQuestions';

export const lockSubmission = callable('lockSubmission', (call, { assignmentId, answers }) => {
  const { db, uid: userId, now } = call;
  const assignmentRef = db.collection('studyAssignments').doc(assignmentId);
  const submissionRef = db.collection('submissions').doc(recordId(userId, assignmentId));

  return db.runTransaction(async (transaction) => {
    const { user, timeZone } = await readAccount(call, transaction);
    const saved = readOne('submissions', await transaction.get(submissionRef));
    if (saved && saved.lockedAt !== null) return;
    if (user.classId === null) refuse('notLinked');

    const assignment = readOne('studyAssignments', await transaction.get(assignmentRef));
    if (!assignment || assignment.deleted || assignment.status === 'draft') refuse('notFound');
    if (assignment.classId !== user.classId) refuse('notAllowed');
    if (assignment.status === 'closed' && !saved) refuse('assignmentClosed');
    if (!answersFit(assignment.prompts, answers)) refuse('questionsChanged');

    const questions = await readQuestions(db, transaction, assignment.prompts);
    const locked = lockedSubmission({ userId, assignment, questions, answers, now, timeZone });
    transaction.set(submissionRef, storedFields('submissions', locked));
    if (!assignment.frozen) {
      transaction.update(assignmentRef, storedFields('studyAssignments', { frozen: true }));
    }
  });
});
