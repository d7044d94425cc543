import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';

import { connectServer } from './server';

jest.mock('react-native', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({}));

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("a call that is given extra time outlasts the SDK's own limit", async () => {
  jest.useFakeTimers();
  const slowReply = new Promise((reply) =>
    setTimeout(reply, 100_000, Response.json({ result: 'done' })),
  );
  jest.spyOn(globalThis, 'fetch').mockReturnValue(slowReply);
  const callServer = connectServer(getFunctions(initializeApp({ projectId: 'demo-sayfa' })));

  const reply = callServer('placeLearners', {}, 60_000);
  await jest.advanceTimersByTimeAsync(100_000);

  expect(await reply).toBe('done');
});
