import { waitForPendingWrites } from 'firebase/firestore';

import type { Sentence } from '@/domain/documents/wordGame';
import { newSentence } from '@/domain/sentences/editSentence';
import { type ImportPlan, planImport } from '@/domain/sentences/import/planImport';
import type { ImportRefusal, Reading } from '@/domain/sentences/import/types';
import { requireConnection, withPatience } from '@/services/connection';
import { newId } from '@/services/newId';
import { catchUp, mirrorQuery } from '@/services/queries';
import type { Session } from '@/services/session';

// Small enough to be saved within one request's time limit on a weak signal.
const SENTENCES_IN_BATCH = 100;

export type Progress = { saved: number; total: number };

type Target = { session: Session; classId: string };
type Saving = { signal: AbortSignal; onProgress: (progress: Progress) => void };

/** A batch that timed out can still arrive, so it is waited for: else it would be added twice. */
async function sentencesOnServer({ session, classId }: Target): Promise<Sentence[]> {
  requireConnection();
  await withPatience(waitForPendingWrites(session.database.db));
  await catchUp(session, 'sentences', { classId });
  const copy = await session.queryClient.ensureQueryData(
    mirrorQuery(session, 'sentences', { classId }),
  );
  return copy.documents;
}

export async function previewImport(
  reading: Reading,
  target: Target,
): Promise<ImportPlan | ImportRefusal> {
  return reading.ok ? planImport(reading, await sentencesOnServer(target)) : reading;
}

/** Plans afresh, so that a second run saves only what the first one did not. */
export async function importSentences(
  reading: Reading,
  target: Target,
  { signal, onProgress }: Saving,
): Promise<ImportPlan | ImportRefusal> {
  const { session, classId } = target;
  const existing = await sentencesOnServer(target);
  const plan = planImport(reading, existing);
  if (!plan.ok) return plan;

  const formerPictures = new Map(existing.map(({ id, imageUrl }) => [id, imageUrl]));
  const added = plan.added.map((form) => newSentence({ id: newId(), classId }, form));
  const sentences = [...plan.updated, ...added];

  // One batch after another: a phone asks for what is newer than the last change that it saw.
  for (let saved = 0; saved < sentences.length && !signal.aborted; saved += SENTENCES_IN_BATCH) {
    onProgress({ saved, total: sentences.length });
    const batch = sentences.slice(saved, saved + SENTENCES_IN_BATCH);
    await session.database.save('sentences', ...batch);
    const withNewPicture = batch.filter(({ id, imageUrl }) => imageUrl !== formerPictures.get(id));
    session.media.discard(withNewPicture.map(({ id }) => formerPictures.get(id)));
  }
  return plan;
}
