import type { Firestore } from 'firebase-admin/firestore';

import { addDays, classDay } from '@/domain/classTime';
import type { MotivationDelivery, MotivationMessage } from '@/domain/documents/motivation';
import type { Instant } from '@/domain/fields';
import { recordId } from '@/domain/ids';
import { isMotivationDue, MOTIVATION_CATCH_UP_DAYS } from '@/domain/motivation/schedule';

import { readAll, readOne, storedFields } from '../documents';
import { learnersOf } from '../people/roster';
import { pushTo } from '../push/pushTo';
import type { PushSender } from '../push/types';
import { PUSH_WORDING } from '../push/wording';
import { attemptEach } from './attemptEach';
import { untilFinished } from './untilFinished';

async function deliveriesOf(
  db: Firestore,
  message: MotivationMessage,
  now: Instant,
): Promise<MotivationDelivery[]> {
  const userIds = message.userId
    ? [message.userId]
    : (await learnersOf(db, message.classId).select().get()).docs.map(({ id }) => id);
  return userIds.map((userId) => ({
    ...message,
    id: recordId(userId, message.id),
    messageId: message.id,
    userId,
    deliveredAt: now,
    played: false,
  }));
}

/** Only the run that writes the delivery sends its push, so that it cannot go twice. */
async function deliver(
  db: Firestore,
  delivery: MotivationDelivery,
  sendPush: PushSender,
): Promise<void> {
  const userRef = db.collection('users').doc(delivery.userId);
  const deliveryRef = db.collection('motivationDeliveries').doc(delivery.id);
  const reached = await db.runTransaction(async (transaction) => {
    const learner = readOne('users', await transaction.get(userRef));
    const delivered = await transaction.get(deliveryRef);
    if (delivered.exists || learner?.classId !== delivery.classId) return null;
    transaction.create(deliveryRef, storedFields('motivationDeliveries', delivery));
    return learner;
  });
  if (!reached?.notify.motivation) return;

  const { motivationTitle: title, motivationBody: body } = PUSH_WORDING[reached.language];
  const target = { kind: 'motivation', id: delivery.id } as const;
  await pushTo(db, reached, { title, body, target }, sendPush);
}

export async function deliverMotivation(
  db: Firestore,
  now: Instant,
  sendPush: PushSender,
): Promise<void> {
  // A class's day is within one of UTC's.
  const utcDay = classDay(now, 'UTC');
  const recent = await db
    .collection('motivationMessages')
    .where('sendOn', '>=', addDays(utcDay, -MOTIVATION_CATCH_UP_DAYS - 1))
    .where('sendOn', '<=', addDays(utcDay, 1))
    .get();

  await attemptEach(readAll('motivationMessages', recent), async (message) => {
    const { id, classId, sendOn } = message;
    const schoolClass = readOne('classes', await db.collection('classes').doc(classId).get());
    if (!schoolClass || !isMotivationDue(sendOn, now, schoolClass.timeZone)) return;
    await untilFinished(db, `motivation_${id}_${sendOn}`, async () => {
      const deliveries = await deliveriesOf(db, message, now);
      await attemptEach(deliveries, (delivery) => deliver(db, delivery, sendPush));
    });
  });
}
