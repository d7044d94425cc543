import { callable, refuse } from '../callable';
import { readOne, storedFields } from '../documents';
import { requireOwnClass } from '../people/access';

export const deleteAssignment = callable('deleteAssignment', (call, { assignmentId }) => {
  const { db } = call;
  const assignmentRef = db.collection('studyAssignments').doc(assignmentId);

  return db.runTransaction(async (transaction) => {
    const assignment = readOne('studyAssignments', await transaction.get(assignmentRef));
    if (!assignment) refuse('notFound');
    await requireOwnClass(call, assignment.classId);

    transaction.update(assignmentRef, storedFields('studyAssignments', { deleted: true }));
    for (const { id } of assignment.prompts) transaction.delete(db.collection('questions').doc(id));
  });
});
