import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { rm } from 'node:fs/promises';

import { finishDeletions } from '@/functions/src/jobs/deletions';
import { deliverMotivation } from '@/functions/src/jobs/motivation';
import { postDueReminders } from '@/functions/src/jobs/reminders';
import type { Push } from '@/functions/src/push/types';

import { uploadAt } from './mediaServer';

const MINUTE_MS = 60_000;

async function printPush({ token, title, body }: Push): Promise<'sent'> {
  console.log(`Push to ${token}: ${title}. ${body}`);
  return 'sent';
}

/** The emulator never fires a schedule, so development runs the jobs: now, then every minute. */
export function runScheduledJobs(db: Firestore, auth: Auth, uploadsFolder: string): void {
  function removeUploads(prefix: string): Promise<void> {
    return rm(uploadAt(uploadsFolder, [prefix]), { recursive: true, force: true });
  }

  function runJobs(): void {
    postDueReminders(db, Date.now()).catch(console.error);
    deliverMotivation(db, Date.now(), printPush).catch(console.error);
    finishDeletions(db, auth, Date.now(), removeUploads).catch(console.error);
  }

  runJobs();
  setInterval(runJobs, MINUTE_MS);
}
