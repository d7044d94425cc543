import AsyncStorage from '@react-native-async-storage/async-storage';
import { httpsCallable } from 'firebase/functions';

import { Database } from './database';
import { NoConnectionError } from './errors';
import { openSession } from './session';

jest.mock('react-native', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('expo-application', () => ({}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));

const never = () => new Promise(() => {});
const bookmark = (lessonId) => ({ kind: 'bookmark', lessonId, saved: true });

async function aSession() {
  const call = jest.fn(async ({ actions }) => ({ data: { outcomes: actions, coins: 0 } }));
  httpsCallable.mockReturnValue(call);
  const fetch = jest.spyOn(Database.prototype, 'fetch').mockResolvedValue({ docs: [] });
  const session = await openSession('elif', { firebase: {}, reportError: jest.fn() });
  return { ...session, call, fetch };
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});
afterEach(() => jest.clearAllTimers());

test('a stalled fetch of the records does not hold back later actions', async () => {
  const { outbox, call, fetch } = await aSession();
  fetch.mockImplementation(never);

  await outbox.add(bookmark('colours'));
  await jest.advanceTimersByTimeAsync(1000);
  const later = await outbox.add(bookmark('numbers'));
  await jest.advanceTimersByTimeAsync(30_000);

  expect(call.mock.lastCall[0].actions).toContainEqual(later);
});

test("a refresh that cancels the outbox's fetch settles the action in its place", async () => {
  const { outbox, queryClient, fetch } = await aSession();
  await outbox.add(bookmark('colours'));
  await outbox.sendNow();
  fetch.mockImplementationOnce(never);
  await outbox.add(bookmark('numbers'));
  await jest.advanceTimersByTimeAsync(1000);

  await queryClient.refetchQueries();
  await jest.advanceTimersByTimeAsync(100);

  expect(outbox.state.getState().entries).toEqual([]);
});

test('a call that is still waiting for its sign-in token runs out of time', async () => {
  const { callServer, call } = await aSession();
  call.mockImplementation(never);
  const failed = jest.fn();

  callServer('rename', { displayName: 'Elif' }).catch(failed);
  await jest.advanceTimersByTimeAsync(45_000);

  expect(failed).toHaveBeenCalledWith(expect.any(NoConnectionError));
});
