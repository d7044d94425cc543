import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getStorage } from 'firebase-admin/storage';
import { onSchedule } from 'firebase-functions/scheduler';

import { FUNCTIONS_REGION } from '@/domain/callables';

import { PUSH_SECRETS, sendPush } from '../push/sendPush';
import { finishDeletions } from './deletions';
import { deliverMotivation } from './motivation';
import { postDueReminders } from './reminders';

// On the quarter hour, which is when 09:00 and 18:00 fall in every time zone.
const QUARTER_HOURLY = { schedule: '*/15 * * * *', region: FUNCTIONS_REGION, timeoutSeconds: 540 };

export const reminderJob = onSchedule(QUARTER_HOURLY, () =>
  postDueReminders(getFirestore(), Date.now()),
);

export const motivationJob = onSchedule({ ...QUARTER_HOURLY, secrets: PUSH_SECRETS }, () =>
  deliverMotivation(getFirestore(), Date.now(), sendPush),
);

export const deletionJob = onSchedule(QUARTER_HOURLY, () =>
  finishDeletions(getFirestore(), getAuth(), Date.now(), (prefix) =>
    getStorage().bucket().deleteFiles({ prefix }),
  ),
);
