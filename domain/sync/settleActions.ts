import type { SyncReply } from '../callables';
import { applyAction } from './applyAction';
import { type Batch, type FindStored, type Sender, startBatch } from './batch';
import type { Received } from './receiveAction';

export type Settlement = Pick<SyncReply, 'outcomes'> & Pick<Batch, 'changed' | 'rewards'>;

/** Works out, in order, what a learner's actions change and earn. It writes nothing itself. */
export function settleActions(
  received: Received[],
  sender: Sender,
  findStored: FindStored,
): Settlement {
  const batch = startBatch(sender, findStored);
  const outcomes = received.map(({ id, action }) => ({
    id,
    refusal: action ? applyAction(batch, action) : 'invalid',
  }));
  return { outcomes, changed: batch.changed, rewards: batch.rewards };
}
