import { orderBy, type QueryConstraint, where } from 'firebase/firestore';

import { useClass, useClasses } from '@/contexts/classes';
import type { MotivationDelivery, MotivationMessage } from '@/domain/documents/motivation';
import type { User } from '@/domain/documents/people';
import { motivationAt } from '@/domain/motivation/schedule';
import { derived, type Loadable } from '@/hooks/loadable';
import { useClassLearners } from '@/hooks/useClassLearners';
import { useClock } from '@/hooks/useClock';
import { useFetched } from '@/hooks/useFetched';

type Schedule = { messages: MotivationMessage[]; learners: User[] };

/** The chosen class's messages, the latest day first, and the learners they can go to. */
export function useSchedule(): Loadable<Schedule> {
  const { id: classId, teacherId } = useClass();
  const learners = useClassLearners();
  const messages = useFetched(['motivationMessages', classId], (database) =>
    database.list('motivationMessages', [
      where('teacherId', '==', teacherId),
      where('classId', '==', classId),
      orderBy('sendOn', 'desc'),
    ]),
  );
  const schedule = messages.data &&
    learners.data && { messages: messages.data, learners: learners.data };
  return derived([messages, learners], schedule);
}

export function useIsSent({ sendOn }: MotivationMessage): boolean {
  const sendAt = motivationAt(sendOn, useClasses().timeZone);
  return useClock((now) => now >= sendAt);
}

function deliveriesOf({ id, teacherId }: MotivationMessage): QueryConstraint[] {
  return [where('teacherId', '==', teacherId), where('messageId', '==', id)];
}

export function useDeliveries(message: MotivationMessage): Loadable<MotivationDelivery[]> {
  return useFetched(['motivationDeliveries', 'of', message.id], (database) =>
    database.list('motivationDeliveries', deliveriesOf(message)),
  );
}

export function usePlayedCount(message: MotivationMessage): Loadable<number> {
  return useFetched(['motivationDeliveries', 'played', message.id], (database) =>
    database.count('motivationDeliveries', [...deliveriesOf(message), where('played', '==', true)]),
  );
}
