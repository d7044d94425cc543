import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { newTeacherThread } from '@/domain/chat/newThreads';
import { classDay } from '@/domain/classTime';
import type { User } from '@/domain/documents/people';
import { LIMITS } from '@/domain/limits';
import { placement } from '@/domain/people/placement';

import { type Call, callable, refuse } from '../callable';
import { storedFields } from '../documents';
import { requireOwnClass, requireTeacher } from './access';
import { moveProgress } from './moveProgress';
import { classesOf, learnersOf, readUsers } from './roster';

async function requirePlaceable(
  { db, uid }: Call,
  transaction: Transaction,
  users: User[],
): Promise<void> {
  const ownClassIds = (await transaction.get(classesOf(db, uid))).docs.map(({ id }) => id);
  for (const { role, classId } of users) {
    if (role !== 'learner') refuse('notAllowed');
    if (classId !== null && !ownClassIds.includes(classId)) refuse('alreadyLinked');
  }
}

async function requireRoom(
  db: Firestore,
  transaction: Transaction,
  classId: string,
  newcomers: number,
): Promise<void> {
  const present = await transaction.get(learnersOf(db, classId).count());
  if (present.data().count + newcomers > LIMITS.learnersInClass) {
    refuse('classFull', `A class holds at most ${LIMITS.learnersInClass} learners.`);
  }
}

async function openThreads(
  db: Firestore,
  transaction: Transaction,
  teacher: User,
  learners: User[],
): Promise<void> {
  const threads = learners.map((learner) => newTeacherThread(learner, teacher));
  const saved = await transaction.getAll(
    ...threads.map(({ id }) => db.collection('threads').doc(id)),
  );
  const openIds = new Set(saved.filter(({ exists }) => exists).map(({ id }) => id));
  for (const thread of threads.filter(({ id }) => !openIds.has(id))) {
    transaction.create(db.collection('threads').doc(thread.id), storedFields('threads', thread));
  }
}

export const placeLearners = callable('placeLearners', async (call, { learnerIds, classId }) => {
  const { db, now } = call;
  const teacher = await requireTeacher(call);
  const target = classId === null ? null : await requireOwnClass(call, classId);
  const joining = target && { classId: target.id, today: classDay(now, target.timeZone) };

  await db.runTransaction(async (transaction) => {
    const learners = await readUsers(db, transaction, learnerIds);
    await requirePlaceable(call, transaction, learners);
    const moving = learners.filter((learner) => learner.classId !== classId);
    if (moving.length === 0) return;

    if (target) {
      await requireRoom(db, transaction, target.id, moving.length);
      await openThreads(db, transaction, teacher, moving);
    }
    for (const learner of moving) {
      transaction.update(db.collection('users').doc(learner.id), placement(learner, joining));
      transaction.update(db.collection('leaderboard').doc(learner.id), { classId });
    }
  });

  // A whole class's progress is too much for one transaction. A repeated call finishes it.
  await moveProgress(db, learnerIds);
});
