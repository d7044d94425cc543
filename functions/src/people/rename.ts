import { callable, refuse } from '../callable';

export const rename = callable('rename', ({ db, uid }, { displayName }) =>
  db.runTransaction(async (transaction) => {
    const [user, row, asLearner, asTeacher] = await Promise.all([
      transaction.get(db.collection('users').doc(uid)),
      transaction.get(db.collection('leaderboard').doc(uid)),
      transaction.get(db.collection('threads').where('learnerId', '==', uid)),
      transaction.get(db.collection('threads').where('teacherId', '==', uid)),
    ]);
    if (!user.exists) refuse('noAccount');

    transaction.update(user.ref, { displayName });
    if (row.exists) transaction.update(row.ref, { displayName });
    for (const { ref } of asLearner.docs) transaction.update(ref, { learnerName: displayName });
    for (const { ref } of asTeacher.docs) transaction.update(ref, { teacherName: displayName });
  }),
);
