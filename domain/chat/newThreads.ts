import type { Thread } from '../documents/chat';
import type { User } from '../documents/people';
import { supportThreadId, teacherThreadId } from '../ids';

type Person = Pick<User, 'id' | 'displayName'>;

export function newSupportThread(learner: Person): Thread {
  return {
    id: supportThreadId(learner.id),
    kind: 'support',
    learnerId: learner.id,
    learnerName: learner.displayName,
    teacherId: null,
    teacherName: null,
    learnerUnread: 0,
    staffUnread: 0,
    lastMessage: null,
    lastMessageAt: null,
  };
}

export function newTeacherThread(learner: Person, teacher: Person): Thread {
  return {
    ...newSupportThread(learner),
    id: teacherThreadId(learner.id, teacher.id),
    kind: 'teacher',
    teacherId: teacher.id,
    teacherName: teacher.displayName,
  };
}
