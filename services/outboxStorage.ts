import { z } from 'zod/v3';

import { actionSchema } from '@/domain/actions';

import type { Storage } from './storage';

// One key for each action, so that adding one is cheap and a damaged one costs only itself.
const ENTRIES = 'outbox/actions/';
const RECEIPT = 'outbox/receipt';

const entrySchema = z.object({
  position: z.number(),
  action: actionSchema,
  /** What the phone expects the action to earn, shown as pending. */
  coins: z.number(),
});
export type OutboxEntry = z.infer<typeof entrySchema>;

/** The last confirmed balance, with the actions that it was the first to count. */
const receiptSchema = z.object({ coins: z.number(), actionIds: z.array(z.string()) });
type Receipt = z.infer<typeof receiptSchema>;

export type OutboxState = { entries: OutboxEntry[]; confirmedCoins: number };

export function loadOutbox(storage: Storage): OutboxState {
  const receipt = receiptSchema.safeParse(storage.read(RECEIPT)).data;
  const entries = storage
    .keysUnder(ENTRIES)
    .flatMap((key) => entrySchema.safeParse(storage.read(key)).data ?? [])
    .filter(({ action }) => !receipt?.actionIds.includes(action.id))
    .sort((first, second) => first.position - second.position);
  return { entries, confirmedCoins: receipt?.coins ?? 0 };
}

export function storeEntry(storage: Storage, entry: OutboxEntry): Promise<void> {
  return storage.write(ENTRIES + entry.action.id, entry);
}

/** The receipt goes first: if the app is killed before the entries go, they do not count twice. */
export async function storeReceipt(storage: Storage, receipt: Receipt): Promise<void> {
  const earlier = receiptSchema.safeParse(storage.read(RECEIPT)).data?.actionIds ?? [];
  try {
    await storage.write(RECEIPT, receipt);
  } finally {
    await storage.remove([...earlier, ...receipt.actionIds].map((id) => ENTRIES + id));
  }
}
