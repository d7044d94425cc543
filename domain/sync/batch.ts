import type { Reward } from '../coins/rewards';
import type { CollectionName, DocumentOf } from '../collections';
import type { User } from '../documents/people';

export const RECORD_COLLECTIONS = [
  'gameAnswers',
  'wrongWords',
  'lessonProgress',
  'practiceResults',
  'submissions',
] as const satisfies CollectionName[];
type RecordName = (typeof RECORD_COLLECTIONS)[number];

export type Sender = { learner: Pick<User, 'id' | 'classId' | 'pastClassIds'>; timeZone: string };

/** A document as it stood before the call. */
export type FindStored = <Name extends CollectionName>(
  collection: Name,
  id: string,
) => DocumentOf<Name> | null;

/** By id, so that a record is written once however many actions touch it. */
export type ChangedRecords = { [Name in RecordName]: Map<string, DocumentOf<Name>> };

/** One call's work so far. Each action sees what those before it changed. */
export type Batch = Sender & {
  findStored: FindStored;
  changed: ChangedRecords;
  rewards: Reward[];
};

export function startBatch(sender: Sender, findStored: FindStored): Batch {
  const changed: ChangedRecords = {
    gameAnswers: new Map(),
    wrongWords: new Map(),
    lessonProgress: new Map(),
    practiceResults: new Map(),
    submissions: new Map(),
  };
  return { ...sender, findStored, changed, rewards: [] };
}

export function findRecord<Name extends RecordName>(
  batch: Batch,
  collection: Name,
  id: string,
): DocumentOf<Name> | null {
  return batch.changed[collection].get(id) ?? batch.findStored(collection, id);
}

/** A rule that changes nothing hands back the record that it was given, which needs no write. */
export function saveRecord<Name extends RecordName>(
  batch: Batch,
  collection: Name,
  record: DocumentOf<Name> | null,
): void {
  if (!record || record === findRecord(batch, collection, record.id)) return;
  batch.changed[collection].set(record.id, record);
}

export function rewardOnce(batch: Batch, reward: Reward): void {
  if (reward.amount === 0) return;
  const wasPaid =
    batch.rewards.some(({ id }) => id === reward.id) ||
    batch.findStored('coinEvents', reward.id) !== null;
  if (!wasPaid) batch.rewards.push(reward);
}
