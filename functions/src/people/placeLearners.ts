import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { CallableInput } from '@/domain/callables';
import { newTeacherThread } from '@/domain/chat/newThreads';
import { classDay } from '@/domain/classTime';
import type { SchoolClass, User } from '@/domain/documents/people';
import { LIMITS } from '@/domain/limits';
import { placement } from '@/domain/people/placement';

import { type Call, callable, refuse } from '../callable';
import { storedFields } from '../documents';
import { requireOwnClass, requireTeacher } from './access';
import { MOST_MOVED_AT_ONCE, moveProgress } from './moveProgress';
import { classesOf, learnersOf, readUsers } from './roster';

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

/** Those who are not in the class yet. Refuses unless the caller may put all of them there. */
async function readMovers(
  { db, uid }: Call,
  transaction: Transaction,
  learnerIds: string[],
  classId: string | null,
): Promise<User[]> {
  const users = await readUsers(db, transaction, learnerIds);
  const ownClassIds = (await transaction.get(classesOf(db, uid))).docs.map(({ id }) => id);
  for (const user of users) {
    if (user.role !== 'learner') refuse('notAllowed');
    if (user.classId !== null && !ownClassIds.includes(user.classId)) refuse('alreadyLinked');
  }
  const movers = users.filter((user) => user.classId !== classId);
  if (classId) await requireRoom(db, transaction, classId, movers.length);
  return movers;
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

/** A null target is the waiting list. */
type Move = { teacher: User; target: SchoolClass | null };

function placeGroup(call: Call, learnerIds: string[], { teacher, target }: Move): Promise<void> {
  const { db, now } = call;
  const classId = target?.id ?? null;
  const joining = target && { classId: target.id, today: classDay(now, target.timeZone) };

  return db.runTransaction(async (transaction) => {
    const movers = await readMovers(call, transaction, learnerIds, classId);
    if (movers.length === 0) return;

    if (target) await openThreads(db, transaction, teacher, movers);
    for (const learner of movers) {
      transaction.update(db.collection('users').doc(learner.id), placement(learner, joining));
      transaction.update(db.collection('leaderboard').doc(learner.id), { classId });
    }
    const moverIds = movers.map(({ id }) => id);
    await moveProgress(db, transaction, moverIds, classId);
  });
}

export async function placeInGroups(
  call: Call,
  { learnerIds, classId }: CallableInput<'placeLearners'>,
): Promise<void> {
  const teacher = await requireTeacher(call);
  const target = classId === null ? null : await requireOwnClass(call, classId);
  // Everyone is checked first, so that a refusal leaves nobody moved.
  await call.db.runTransaction((transaction) => readMovers(call, transaction, learnerIds, classId));

  // A whole class is too much for one transaction. Each learner moves whole or not at all, so a
  // call that is cut short leaves the rest on the teacher's list, to be placed again.
  for (let start = 0; start < learnerIds.length; start += MOST_MOVED_AT_ONCE) {
    const group = learnerIds.slice(start, start + MOST_MOVED_AT_ONCE);
    await placeGroup(call, group, { teacher, target });
  }
}

export const placeLearners = callable('placeLearners', placeInGroups);
