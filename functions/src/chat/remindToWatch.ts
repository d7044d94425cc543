import type { Firestore } from 'firebase-admin/firestore';

import { isExpectedToWatch } from '@/domain/chat/watchReminder';
import { classDay } from '@/domain/classTime';
import type { User } from '@/domain/documents/people';
import type { VideoAssignment } from '@/domain/documents/videos';
import type { Day } from '@/domain/fields';

import { callable, refuse } from '../callable';
import { readAll, readOne, storedFields } from '../documents';
import { attemptEach } from '../jobs/attemptEach';
import { requireOwnClass } from '../people/access';
import { learnersOf } from '../people/roster';
import { postReminder } from './postReminder';

async function yetToWatch(db: Firestore, assignment: VideoAssignment, today: Day): Promise<User[]> {
  const [learners, watched] = await Promise.all([
    learnersOf(db, assignment.classId).get(),
    db
      .collection('lessonProgress')
      .where('classId', '==', assignment.classId)
      .where('lessonId', '==', assignment.lessonId)
      .where('watched', '==', true)
      .get(),
  ]);
  const finished = new Set(readAll('lessonProgress', watched).map(({ userId }) => userId));
  return readAll('users', learners).filter(
    (learner) => !finished.has(learner.id) && isExpectedToWatch(learner, assignment, today),
  );
}

export const remindToWatch = callable('remindToWatch', async (call, { videoAssignmentId }) => {
  const { db, now } = call;
  const assignmentRef = db.collection('videoAssignments').doc(videoAssignmentId);
  const assignment = readOne('videoAssignments', await assignmentRef.get());
  if (!assignment || assignment.deleted) refuse('notFound');
  const { teacherId, timeZone } = await requireOwnClass(call, assignment.classId);
  const lesson = readOne('lessons', await db.collection('lessons').doc(assignment.lessonId).get());
  if (!lesson || lesson.deleted) refuse('notFound');
  const today = classDay(now, timeZone);
  if (assignment.remindedOn === today) refuse('alreadyReminded');

  const learners = await yetToWatch(db, assignment, today);
  if (learners.length === 0) return { reminded: 0 };
  await attemptEach(learners, (learner) =>
    postReminder(db, learner, {
      messageId: `video_${assignment.id}_${today}`,
      teacherId,
      reminder: {
        kind: 'video',
        targetId: lesson.id,
        title: lesson.title,
        dueOn: assignment.dueOn,
      },
    }),
  );
  // Noted last, so that a call which failed half-way can be made again.
  await assignmentRef.update(storedFields('videoAssignments', { remindedOn: today }));
  return { reminded: learners.length };
});
