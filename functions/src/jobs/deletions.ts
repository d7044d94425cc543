import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { HOUR_MS } from '@/domain/classTime';
import { type Instant, mediaPath } from '@/domain/fields';

import { accountDeletions } from '../people/deletion/accountDeletions';
import { eraseAccount } from '../people/deletion/eraseAccount';
import { orphanedFiles } from '../people/deletion/orphanedFiles';
import { attemptEach } from './attemptEach';

const TOKEN_LIFETIME_MS = HOUR_MS;

/** Removes every media file whose path starts with `prefix`. */
type FileRemover = (prefix: string) => Promise<void>;

/** Removes the files of deleted accounts, and whatever a deletion that failed half-way has left. */
export async function finishDeletions(
  db: Firestore,
  auth: Auth,
  now: Instant,
  removeFiles: FileRemover,
): Promise<void> {
  const deletions = await accountDeletions(db).get();
  await attemptEach(deletions.docs, async (deletion) => {
    await eraseAccount(db, auth, deletion.id);
    await removeFiles(`${deletion.id}/`);
    // An upload can still arrive for as long as the person's last sign-in token is valid.
    if (now - deletion.get('requestedAt') > TOKEN_LIFETIME_MS) await deletion.ref.delete();
  });

  const orphans = await orphanedFiles(db).get();
  await attemptEach(orphans.docs, async (orphan) => {
    // Checked, since an empty prefix would match every file of the school.
    await removeFiles(mediaPath.parse(orphan.get('path')));
    await orphan.ref.delete();
  });
}
