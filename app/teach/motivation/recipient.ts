import type { TFunction } from 'i18next';

import type { User } from '@/domain/documents/people';

export function recipientName(userId: string | null, learners: User[], t: TFunction): string {
  if (userId === null) return t('motivation.wholeClass');
  return learners.find(({ id }) => id === userId)?.displayName ?? t('motivation.formerLearner');
}

/** A personal message does not follow its learner out of the class. */
export function canReach(userId: string | null, learners: User[]): boolean {
  return userId === null || learners.some(({ id }) => id === userId);
}
