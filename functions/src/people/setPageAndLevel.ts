import { FieldPath } from 'firebase-admin/firestore';

import { callable, refuse } from '../callable';
import { requireOwnClass } from './access';
import { learnersOf } from './roster';

export const setPageAndLevel = callable('setPageAndLevel', async (call, input) => {
  const { classId, learnerId, currentPage, level } = input;
  await requireOwnClass(call, classId);
  if (currentPage === null && level === null) refuse('invalid', 'Give a page or a level.');

  const changes = {
    ...(currentPage !== null && { currentPage }),
    ...(level !== null && { level }),
  };
  const wholeClass = learnersOf(call.db, classId);
  const chosen = learnerId ? wholeClass.where(FieldPath.documentId(), '==', learnerId) : wholeClass;

  await call.db.runTransaction(async (transaction) => {
    const learners = await transaction.get(chosen);
    if (learnerId && learners.empty) refuse('notFound');
    for (const { ref } of learners.docs) transaction.update(ref, changes);
  });
});
