import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Prompt, Question } from '@/domain/documents/study';

import { readOne } from '../documents';

/** The saved questions that have these ids, in this order. */
export async function readQuestions(
  db: Firestore,
  transaction: Transaction,
  prompts: Pick<Prompt, 'id'>[],
): Promise<Question[]> {
  if (prompts.length === 0) return [];
  const refs = prompts.map(({ id }) => db.collection('questions').doc(id));
  const snapshots = await transaction.getAll(...refs);
  return snapshots.flatMap((snapshot) => readOne('questions', snapshot) ?? []);
}
