import { newSupportThread, newTeacherThread } from '@/domain/chat/newThreads';
import { DEFAULT_TIME_ZONE, mondayOf } from '@/domain/classTime';
import type { SchoolClass, User } from '@/domain/documents/people';
import { newLearner } from '@/domain/people/newLearner';

import { daysFromToday, freshId, save } from './backend';
import { aNewUser, type Person } from './person';

export type TestClass = SchoolClass & { teacher: Person };
export type Learner = Person & { classId: string; schoolClass: TestClass; teacher: Person };

async function aUser(fields: Partial<User>) {
  const person = await aNewUser(fields);
  const user = newLearner({ ...person, level: 'A1', language: 'en', createdAt: Date.now() });
  await save('users', { ...user, ...fields });
  return person;
}

export function aTeacher(fields: Partial<User> = {}) {
  return aUser({ role: 'teacher', displayName: 'Ayşe Arslan', ...fields });
}

export function aSupportAgent(fields: Partial<User> = {}) {
  return aUser({ role: 'support', displayName: 'Selin Aydın', ...fields });
}

export async function aClass({ teacher, ...fields }: Partial<TestClass> = {}): Promise<TestClass> {
  const owner = teacher ?? (await aTeacher());
  const schoolClass = await save('classes', {
    id: freshId(),
    name: 'Evening A1',
    teacherId: owner.id,
    timeZone: DEFAULT_TIME_ZONE,
    ...fields,
  });
  return { ...schoolClass, teacher: owner };
}

export async function aWaitingLearner(fields: Partial<User> = {}) {
  const learner = await aUser({ displayName: 'Elif Yılmaz', ...fields });
  await save('threads', newSupportThread(learner));
  await save('leaderboard', {
    id: learner.id,
    classId: fields.classId ?? null,
    displayName: learner.displayName,
    coins: fields.coins ?? 0,
    reachedAt: 0,
    week: mondayOf(daysFromToday(-30)),
    weekCoins: 0,
    weekReachedAt: 0,
  });
  return learner;
}

/** A learner who joined a month ago: in a class of their own, unless `inClass` names one. */
export async function aLearner({
  inClass,
  ...fields
}: Partial<User> & { inClass?: TestClass } = {}): Promise<Learner> {
  const schoolClass = inClass ?? (await aClass());
  const { id: classId, teacher } = schoolClass;
  const learner = await aWaitingLearner({ classId, joinedOn: daysFromToday(-30), ...fields });
  await save('threads', newTeacherThread(learner, teacher));
  return { ...learner, classId, schoolClass, teacher };
}
