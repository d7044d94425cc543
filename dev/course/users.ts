import { type Reward, totalCoins } from '@/domain/coins/rewards';
import type { User } from '@/domain/documents/people';
import type { Day, Instant, Level } from '@/domain/fields';
import { newLearner } from '@/domain/people/newLearner';

import { dayFromToday, noonOn } from './calendar';
import { type Person, type SampleLearner, SUPPORT, TEACHER, WAITING } from './content/people';

function signedUp({ id, displayName }: Person, level: Level, day: Day): User {
  const email = `${id}@example.com`;
  return newLearner({ id, displayName, email, level, language: 'en', createdAt: noonOn(day) });
}

export function staffUsers(now: Instant): User[] {
  const beforeTerm = dayFromToday(-60, now);
  return [
    { ...signedUp(TEACHER, 'C1', beforeTerm), role: 'teacher' },
    { ...signedUp(SUPPORT, 'B2', beforeTerm), role: 'support' },
  ];
}

export function waitingUsers(now: Instant): User[] {
  return WAITING.map((person) => signedUp(person, person.level, dayFromToday(-1, now)));
}

export function linkedUser(learner: SampleLearner, rewards: Reward[], now: Instant): User {
  const { schoolClass, level, currentPage, startDay } = learner.group;
  const joinedOn = dayFromToday(startDay, now);
  return {
    ...signedUp(learner, level, joinedOn),
    classId: schoolClass.id,
    joinedOn,
    currentPage,
    coins: totalCoins(rewards),
  };
}
