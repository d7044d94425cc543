import { syncActions } from '@/functions/src/sync/syncActions';
import { Outbox } from '@/services/outbox';
import { openStorage } from '@/services/storage';
import { db, freshId, read, readWhere } from '@/tests/support';

/** The real sync code, called with `signedIn`'s token at the server's time `now`. */
export function server(learner, { signedIn = learner, now = Date.now } = {}) {
  return (actions) =>
    syncActions(
      { db, uid: signedIn.id, email: signedIn.email, now: now() },
      { userId: learner.id, actions },
    );
}

export function noSignal() {
  return Promise.reject(new Error('No signal'));
}

export function losingTheReply(send) {
  return (actions) => send(actions).then(noSignal);
}

const running: Outbox[] = [];
afterEach(() => running.splice(0).forEach((outbox) => outbox.close()));

/** A disk of its own. Each `start` ends the app that ran before, and opens the real outbox on it. */
export function aPhone() {
  const disk = freshId();
  let outbox;

  async function start(send) {
    outbox?.close();
    const storage = await openStorage(disk, jest.fn());
    outbox = new Outbox({ storage, send, newId: freshId, reportError: jest.fn() });
    running.push(outbox);
    return outbox;
  }

  /** Does something with no signal, while the phone's clock shows `at`. */
  async function doOffline(action, at = Date.now()) {
    await start(noSignal);
    const clock = jest.spyOn(Date, 'now').mockReturnValue(at);
    const adding = outbox.add(action);
    clock.mockRestore();
    await adding;
  }

  /** Gives the number of actions that are still waiting afterwards. */
  async function syncThrough(send) {
    await (await start(send)).sendNow();
    return outbox.state.getState().entries.length;
  }

  return { start, doOffline, syncThrough };
}

/** The learner's balance, which must equal the sum of their events. */
export async function balanceOf(learner) {
  const { coins } = await read('users', learner.id);
  const events = await readWhere('coinEvents', 'userId', learner.id);
  expect(events.reduce((sum, { amount }) => sum + amount, 0)).toBe(coins);
  return coins;
}
