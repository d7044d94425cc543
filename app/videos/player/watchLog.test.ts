import { TICK_INTERVAL_SEC } from '@/domain/videos/playback';
import { Outbox } from '@/services/outbox';
import { openStorage } from '@/services/storage';
import { progressWith } from '@/tests/fixtures/documents';

import { WatchLog } from './watchLog';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function aKeeper() {
  return { store: jest.fn(async () => true), sendNow: jest.fn() };
}

async function play(log, seconds) {
  for (let positionSec = 0; positionSec <= seconds; positionSec += TICK_INTERVAL_SEC) {
    log.tick({ positionSec, playing: true });
    await jest.advanceTimersByTimeAsync(TICK_INTERVAL_SEC * 1000);
  }
}

test('a part that could not be stored goes with the next one', async () => {
  const keeper = aKeeper();
  keeper.store.mockResolvedValueOnce(false);

  await play(new WatchLog(100, keeper), 10);

  expect(keeper.store.mock.lastCall[0].ranges).toEqual([{ from: 0, to: 10 }]);
});

test('only the watch that passes 90% completes the lesson', async () => {
  const keeper = aKeeper();

  await play(new WatchLog(100, keeper), 100);

  const completing = keeper.store.mock.calls.flat().filter(({ completes }) => completes);
  expect(completing).toMatchObject([{ positionSec: 90 }]);
});

test('a lesson watched before its video was replaced is not completed again', async () => {
  const keeper = aKeeper();
  const log = new WatchLog(100, keeper);
  log.include(progressWith({ watched: true, ranges: [] }));

  await play(log, 100);

  expect(keeper.store).not.toHaveBeenCalledWith(expect.objectContaining({ completes: true }));
});

test('ten minutes of watching cost at most 25 calls', async () => {
  const send = jest.fn(async (actions) => ({ outcomes: actions, coins: 0 }));
  const storage = await openStorage('users/elif', jest.fn());
  const outbox = new Outbox({
    storage,
    send,
    newId: () => crypto.randomUUID(),
    reportError: jest.fn(),
  });
  const lesson = { kind: 'watch', lessonId: 'lesson', videoUrl: 'teacher/colours' };
  const log = new WatchLog(600, {
    store: (watch) => outbox.add({ ...lesson, ...watch }, { canWait: true }).then(() => true),
    sendNow: () => outbox.sendNow(),
  });

  await play(log, 600);
  await outbox.sendNow();

  expect(outbox.state.getState().entries).toEqual([]);
  expect(send.mock.calls.length).toBeLessThanOrEqual(25);
});
