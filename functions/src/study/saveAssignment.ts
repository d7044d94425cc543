import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';

import type { Question, StudyAssignment } from '@/domain/documents/study';
import { promptOf, questionsOf } from '@/domain/study/questions';
import { assignmentFaults, type AssignmentInput } from '@/domain/study/validAssignment';

import { callable, refuse } from '../callable';
import { readOne, storedFields } from '../documents';
import { requireOwnClass } from '../people/access';
import { readQuestions } from './readQuestions';

function requireValid(input: AssignmentInput): void {
  const [fault] = assignmentFaults(input);
  if (!fault) return;
  refuse(fault.problem === 'audioMissing' ? 'audioMissing' : 'invalid', fault.problem);
}

function requireEditable(saved: StudyAssignment, input: AssignmentInput): void {
  if (saved.classId !== input.classId) refuse('notAllowed');
  if (saved.deleted) refuse('notFound');
  if (saved.status !== 'draft' && input.status === 'draft') {
    refuse('invalid', 'A published assignment cannot go back to draft.');
  }
}

function replaceQuestions(
  db: Firestore,
  transaction: Transaction,
  before: Question[],
  after: Question[],
): void {
  const questions = db.collection('questions');
  const keptIds = new Set(after.map(({ id }) => id));
  for (const { id } of before) {
    if (!keptIds.has(id)) transaction.delete(questions.doc(id));
  }
  for (const question of after) {
    transaction.set(questions.doc(question.id), storedFields('questions', question));
  }
}

export const saveAssignment = callable('saveAssignment', async (call, input) => {
  const { db } = call;
  const { id, classId, title, dueOn, status } = input;
  await requireOwnClass(call, classId);
  requireValid(input);
  const questions = questionsOf(input);
  const prompts = questions.map(promptOf);
  const assignmentRef = db.collection('studyAssignments').doc(id);

  await db.runTransaction(async (transaction) => {
    const saved = readOne('studyAssignments', await transaction.get(assignmentRef));
    if (saved) requireEditable(saved, input);

    const overwritten = await readQuestions(db, transaction, prompts);
    if (overwritten.some(({ assignmentId }) => assignmentId !== id)) refuse('notAllowed');

    const frozen = saved?.frozen ?? false;
    const savedQuestions = await readQuestions(db, transaction, saved?.prompts ?? []);
    if (frozen && !isDeepStrictEqual(savedQuestions, questions)) refuse('questionsFrozen');

    const assignment = { classId, title, dueOn, status, prompts, frozen, deleted: false };
    transaction.set(assignmentRef, storedFields('studyAssignments', assignment));
    replaceQuestions(db, transaction, savedQuestions, questions);
  });
});
