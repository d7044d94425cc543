import { assignmentRewardId, coinsForAssignment } from '@/domain/coins/rewards';
import { recordId } from '@/domain/ids';

import { callable, refuse } from '../callable';
import { readOne, storedFields } from '../documents';
import { payRewards, readAccount } from '../ledger';

export const confirmSubmission = callable('confirmSubmission', (call, { assignmentId }) => {
  const { db, uid, now } = call;
  const submissionRef = db.collection('submissions').doc(recordId(uid, assignmentId));

  return db.runTransaction(async (transaction) => {
    const account = await readAccount(call, transaction);
    const submission = readOne('submissions', await transaction.get(submissionRef));
    if (!submission || submission.lockedAt === null) refuse('notLocked');
    if (submission.state === 'submitted') return;

    transaction.update(
      submissionRef,
      storedFields('submissions', { state: 'submitted', submittedAt: now }),
    );
    payRewards(call, transaction, account, [
      {
        id: assignmentRewardId(uid, assignmentId),
        amount: coinsForAssignment(submission.scorePct),
        reason: 'assignment',
        at: now,
      },
    ]);
  });
});
