import type { Firestore } from 'firebase-admin/firestore';

import { addDays, classDay } from '@/domain/classTime';
import type { StudyAssignment } from '@/domain/documents/study';
import type { Instant } from '@/domain/fields';
import { isReminderDue } from '@/domain/study/reminderTime';

import { postReminder } from '../chat/postReminder';
import { readAll, readOne } from '../documents';
import { learnersOf } from '../people/roster';
import { attemptEach } from './attemptEach';
import { untilFinished } from './untilFinished';

async function remindClass(
  db: Firestore,
  { id, classId, title, dueOn }: StudyAssignment,
  teacherId: string,
): Promise<void> {
  const [learners, submissions] = await Promise.all([
    learnersOf(db, classId).get(),
    db
      .collection('submissions')
      .where('assignmentId', '==', id)
      .where('state', '==', 'submitted')
      .get(),
  ]);
  const submitted = new Set(readAll('submissions', submissions).map(({ userId }) => userId));
  const unfinished = readAll('users', learners).filter((learner) => !submitted.has(learner.id));

  await attemptEach(unfinished, (learner) =>
    postReminder(db, learner, {
      messageId: `study_${id}`,
      teacherId,
      reminder: { kind: 'study', targetId: id, title, dueOn },
    }),
  );
}

export async function postDueReminders(db: Firestore, now: Instant): Promise<void> {
  // A class's day is within one of UTC's, and a reminder is for that day or the next.
  const utcDay = classDay(now, 'UTC');
  const dueSoon = await db
    .collection('studyAssignments')
    .where('dueOn', '>=', addDays(utcDay, -1))
    .where('dueOn', '<=', addDays(utcDay, 2))
    .get();
  const open = readAll('studyAssignments', dueSoon).filter(
    ({ status, deleted }) => status === 'published' && !deleted,
  );

  await attemptEach(open, async (assignment) => {
    const { id, classId, dueOn } = assignment;
    const schoolClass = readOne('classes', await db.collection('classes').doc(classId).get());
    if (!schoolClass || !isReminderDue(dueOn, now, schoolClass.timeZone)) return;
    await untilFinished(db, `reminder_${id}_${dueOn}`, () =>
      remindClass(db, assignment, schoolClass.teacherId),
    );
  });
}
