import type { User } from '../documents/people';

type Introduction = Pick<User, 'id' | 'email' | 'displayName' | 'level' | 'language' | 'createdAt'>;

export function newLearner(introduction: Introduction): User {
  return {
    ...introduction,
    role: 'learner',
    classId: null,
    pastClassIds: [],
    joinedOn: null,
    dismissed: false,
    currentPage: 1,
    coins: 0,
    notify: { reminders: true, motivation: true, chat: true },
    pushToken: null,
    pushChannel: null,
    lastActiveAt: null,
  };
}
