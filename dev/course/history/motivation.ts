import { DEFAULT_TIME_ZONE } from '@/domain/classTime';
import type { MotivationDelivery, MotivationMessage } from '@/domain/documents/motivation';
import type { Day, Instant } from '@/domain/fields';
import { recordId } from '@/domain/ids';
import { isMotivationDay, motivationAt } from '@/domain/motivation/schedule';

import { dayFromToday } from '../calendar';
import { MOTIVATIONS } from '../content/motivation';
import { CLASS_ID, type SampleLearner, TEACHER } from '../content/people';
import { clipOf } from '../sampleMedia';

const FORTNIGHT = 14;

function hasGoneOut(sendOn: Day, now: Instant): boolean {
  return motivationAt(sendOn, DEFAULT_TIME_ZONE) <= now;
}

export function buildMotivationMessages(now: Instant): MotivationMessage[] {
  const days = Array.from({ length: 2 * FORTNIGHT }, (_day, index) =>
    dayFromToday(index - FORTNIGHT, now),
  );
  const sendDays = days.filter(isMotivationDay);
  const latest = sendDays.findLastIndex((day) => hasGoneOut(day, now));
  return sendDays.flatMap((sendOn, index) =>
    MOTIVATIONS.filter(({ turn }) => turn === index - latest).map(({ id, userId }) => ({
      id,
      userId,
      sendOn,
      teacherId: TEACHER.id,
      classId: CLASS_ID,
      ...clipOf(id),
    })),
  );
}

/** Every other learner has yet to play the latest message. */
export function deliveriesTo(
  learner: SampleLearner,
  messages: MotivationMessage[],
  now: Instant,
): MotivationDelivery[] {
  const received = messages
    .filter(({ classId }) => classId === learner.group.schoolClass.id)
    .filter(({ userId }) => userId === null || userId === learner.id)
    .filter(({ sendOn }) => hasGoneOut(sendOn, now));
  return received.map((message) => ({
    ...message,
    id: recordId(learner.id, message.id),
    messageId: message.id,
    userId: learner.id,
    deliveredAt: motivationAt(message.sendOn, DEFAULT_TIME_ZONE),
    played: message !== received.at(-1) || learner.seat % 2 === 1,
  }));
}
