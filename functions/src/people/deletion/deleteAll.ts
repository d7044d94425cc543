import type { Query } from 'firebase-admin/firestore';

const DELETIONS_IN_BATCH = 400;

export async function deleteAll(query: Query): Promise<void> {
  const found = await query.select().limit(DELETIONS_IN_BATCH).get();
  if (found.empty) return;
  const batch = query.firestore.batch();
  for (const { ref } of found.docs) batch.delete(ref);
  await batch.commit();
  await deleteAll(query);
}
