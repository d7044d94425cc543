import type { Firestore } from 'firebase-admin/firestore';

import { deliverMotivation } from '@/functions/src/jobs/motivation';
import { postDueReminders } from '@/functions/src/jobs/reminders';
import type { Push } from '@/functions/src/push/types';

const MINUTE_MS = 60_000;

async function printPush({ token, title, body }: Push): Promise<'sent'> {
  console.log(`Push to ${token}: ${title}. ${body}`);
  return 'sent';
}

/** The emulator never fires a schedule, so development runs the jobs itself. */
export function runScheduledJobs(db: Firestore): void {
  setInterval(() => {
    postDueReminders(db, Date.now()).catch(console.error);
    deliverMotivation(db, Date.now(), printPush).catch(console.error);
  }, MINUTE_MS);
}
