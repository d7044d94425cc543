import type { Action } from '@/domain/actions';
import type { SyncReply } from '@/domain/callables';
import { totalCoins } from '@/domain/coins/rewards';
import { syncActions } from '@/functions/src/sync/syncActions';
import { db, type Person, read, readWhere } from '@/tests/support';

/** Syncs while the server's clock reads `now`. */
export function syncAt(now: number, { id, email }: Person, actions: Action[]) {
  return syncActions({ db, uid: id, email, now }, { userId: id, actions });
}

export function refusalsIn({ outcomes }: SyncReply) {
  return outcomes.map(({ refusal }) => refusal);
}

/** The three places that must always agree. */
export async function coinTotals(learner: Person) {
  return {
    balance: await learner.coins(),
    events: totalCoins(await readWhere('coinEvents', 'userId', learner.id)),
    leaderboard: (await read('leaderboard', learner.id))?.coins,
  };
}
