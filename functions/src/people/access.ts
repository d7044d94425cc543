import type { SchoolClass, User } from '@/domain/documents/people';

import { type Call, refuse } from '../callable';
import { readOne } from '../documents';

export async function requireUser({ db, uid }: Call): Promise<User> {
  return readOne('users', await db.collection('users').doc(uid).get()) ?? refuse('noAccount');
}

export async function requireTeacher(call: Call): Promise<User> {
  const user = await requireUser(call);
  if (user.role !== 'teacher') refuse('notAllowed');
  return user;
}

export async function requireOwnClass(call: Call, classId: string): Promise<SchoolClass> {
  await requireTeacher(call);
  const schoolClass = readOne('classes', await call.db.collection('classes').doc(classId).get());
  if (!schoolClass) refuse('notFound');
  if (schoolClass.teacherId !== call.uid) refuse('notAllowed');
  return schoolClass;
}
