import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { Outbox } from './outbox';
import { openStorage } from './storage';

const bookmark = { kind: 'bookmark', lessonId: 'greetings', saved: true };
const accepted = (actions, coins = 0) => ({
  coins,
  outcomes: actions.map(({ id }) => ({ id, refusal: null })),
});
const accepting = () => jest.fn(async (actions) => accepted(actions));
const unreachable = () => jest.fn().mockRejectedValue(new Error('no signal'));

async function anOutbox(send) {
  const storage = await openStorage('elif', jest.fn());
  return new Outbox({ storage, send, newId: randomUUID, reportError: jest.fn() });
}

function totalOf({ confirmedCoins, entries }) {
  return entries.reduce((sum, { coins }) => sum + coins, confirmedCoins);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

test('adding an action does not wait for the network', async () => {
  const outbox = await anOutbox(() => new Promise(() => {}));

  await outbox.add(bookmark);

  expect(outbox.state.getState().entries).toHaveLength(1);
});

test('unsent actions are there after a restart, in order', async () => {
  const outbox = await anOutbox(unreachable());
  const added = [await outbox.add(bookmark), await outbox.add({ ...bookmark, saved: false })];

  const restarted = await anOutbox(unreachable());

  expect(restarted.state.getState().entries.map(({ action }) => action)).toEqual(added);
});

test('a bookmark is dated after one that a faster clock made', async () => {
  const outbox = await anOutbox(unreachable());
  const inAnHour = Date.now() + 3_600_000;

  const { at } = await outbox.add(bookmark, { after: inAnHour });

  expect(at).toBeGreaterThan(inAnHour);
});

test('a failed call is tried again after a back-off', async () => {
  const outbox = await anOutbox(accepting().mockRejectedValueOnce(new Error('no signal')));

  await outbox.add(bookmark);
  await jest.advanceTimersByTimeAsync(2150);

  expect(outbox.state.getState().entries).toEqual([]);
});

test('a long queue goes 100 actions at a time', async () => {
  const send = accepting();
  const outbox = await anOutbox(send);
  for (let added = 0; added < 250; added++) await outbox.add(bookmark, { canWait: true });

  await outbox.sendNow();

  expect(send.mock.calls.map(([actions]) => actions.length)).toEqual([100, 100, 50]);
});

test('actions that can wait, added every 5 s for ten minutes, take 20 calls', async () => {
  const send = accepting();
  const outbox = await anOutbox(send);

  for (let second = 0; second < 600; second += 5) {
    await outbox.add(bookmark, { canWait: true });
    await jest.advanceTimersByTimeAsync(5000);
  }

  expect(send).toHaveBeenCalledTimes(20);
});

test('a balance that arrives before the reply does not count the coins twice', async () => {
  const outbox = await anOutbox(async (actions) => {
    outbox.noteBalance(10);
    return accepted(actions, 10);
  });
  const totals = new Set();
  outbox.state.subscribe((state) => totals.add(totalOf(state)));

  await outbox.add(bookmark, { coins: 10 });
  await outbox.sendNow();

  expect([...totals]).toEqual([10]);
});

test('a refused action leaves the outbox with its reason', async () => {
  const outbox = await anOutbox(async ([{ id }]) => ({
    coins: 0,
    outcomes: [{ id, refusal: 'notFound' }],
  }));

  await outbox.add(bookmark);
  await outbox.sendNow();

  expect(outbox.state.getState()).toMatchObject({ entries: [], refusal: 'notFound' });
});

test('a closed outbox sends nothing more', async () => {
  const send = accepting();
  const outbox = await anOutbox(send);
  await outbox.add(bookmark, { canWait: true });

  outbox.close();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(send).not.toHaveBeenCalled();
});
