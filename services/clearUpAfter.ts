import type { Session } from './session';
import type { MediaCache } from './types';

export const DELETION_REQUESTED = 'deletionRequested';

/**
 * For whoever is no longer signed in, by their own choice or Firebase's. Their unsent work stays
 * on the phone, unless they have asked to delete their account.
 */
export async function clearUpAfter(
  { storage, chatOutbox }: Session,
  mediaCache: MediaCache,
): Promise<void> {
  const deleted = storage.read(DELETION_REQUESTED) === true;
  const steps = deleted ? [chatOutbox.clear(), storage.clear()] : [storage.dropCache()];
  await Promise.all([...steps, mediaCache.clear()]);
}
