import { callable, refuse } from '../callable';
import { requireTeacher } from './access';
import { readUsers } from './roster';

export const dismissLearners = callable('dismissLearners', async (call, { learnerIds }) => {
  const { db } = call;
  await requireTeacher(call);

  await db.runTransaction(async (transaction) => {
    for (const { id, role, classId } of await readUsers(db, transaction, learnerIds)) {
      if (role !== 'learner') refuse('notAllowed');
      if (classId !== null) refuse('alreadyLinked');
      transaction.update(db.collection('users').doc(id), { dismissed: true });
    }
  });
});
