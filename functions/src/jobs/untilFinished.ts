import type { Firestore } from 'firebase-admin/firestore';

/**
 * Spares later runs from reading a whole class again. It is no lock: `work` must be safe to
 * repeat, since a run that fails half-way, or two that start together, will repeat it.
 */
export async function untilFinished(
  db: Firestore,
  workId: string,
  work: () => Promise<void>,
): Promise<void> {
  const finishedRef = db.collection('finishedWork').doc(workId);
  if ((await finishedRef.get()).exists) return;
  await work();
  await finishedRef.set({});
}
