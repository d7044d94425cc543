import type { Firestore, Query } from 'firebase-admin/firestore';

import { addDays, classDay } from '@/domain/classTime';
import type { StudyAssignment } from '@/domain/documents/study';
import type { Instant } from '@/domain/fields';
import { isReminderDue } from '@/domain/study/reminderTime';

import { postReminder } from '../chat/postReminder';
import { readAll, readOne } from '../documents';
import { learnersOf } from '../people/roster';
import { attemptEach } from './attemptEach';
import { untilFinished } from './untilFinished';

async function remind(
  learners: Query,
  { id, title, dueOn }: StudyAssignment,
  teacherId: string,
): Promise<void> {
  const db = learners.firestore;
  const found = readAll('users', await learners.get());
  if (found.length === 0) return;
  const submissions = await db
    .collection('submissions')
    .where('assignmentId', '==', id)
    .where('state', '==', 'submitted')
    .get();
  const submitted = new Set(readAll('submissions', submissions).map(({ userId }) => userId));
  const unfinished = found.filter((learner) => !submitted.has(learner.id));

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

    const { teacherId } = schoolClass;
    const everyone = learnersOf(db, classId);
    const newcomers = everyone.where('joinedOn', 'in', [addDays(dueOn, -1), dueOn]);
    await untilFinished(db, `reminder_${id}_${dueOn}`, () =>
      remind(everyone, assignment, teacherId),
    );
    // They may have been linked since the class was reminded.
    await remind(newcomers, assignment, teacherId);
  });
}
