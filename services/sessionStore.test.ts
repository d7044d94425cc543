import AsyncStorage from '@react-native-async-storage/async-storage';
import { onAuthStateChanged, signOut } from 'firebase/auth';

import { DELETION_REQUESTED } from './clearUpAfter';
import { createSessionStore, followSignIn } from './sessionStore';
import { openStorage } from './storage';

jest.mock('react-native', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('expo-application', () => ({}));
jest.mock('expo-crypto', () => ({}));
jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn(), signOut: jest.fn() }));

const settle = () => new Promise((resolve) => setTimeout(resolve));

/** As in Firebase, nothing is reported and nobody is signed out until the start-up check ends. */
async function launch() {
  const auth = { currentUser: null };
  let endCheck;
  const check = new Promise((resolve) => (endCheck = resolve));
  onAuthStateChanged.mockImplementation((_auth, listener) => void check.then(listener));
  signOut.mockImplementation(() => check.then(() => (auth.currentUser = null)));

  const store = createSessionStore();
  const services = { firebase: { auth }, mediaCache: { clear: jest.fn() }, reportError: jest.fn() };
  followSignIn(store, services, await openStorage('phone', jest.fn()));

  function checkFinds(uid) {
    auth.currentUser = uid && { uid };
    endCheck();
    return settle();
  }
  return { store, checkFinds };
}

async function signOutDuringTheCheck() {
  const app = await launch();
  await settle();
  void app.store.getState().session.signOut();
  await settle();
  return app;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await (await launch()).checkFinds('elif');
});

test("signing out does not wait for Firebase's start-up check", async () => {
  const { store } = await signOutDuringTheCheck();

  expect(store.getState().status).toBe('signedOut');
});

test('the late end of that check does not bring the person back', async () => {
  const { store, checkFinds } = await signOutDuringTheCheck();
  const changed = jest.fn();
  store.subscribe(changed);

  await checkFinds('elif');

  expect(changed).not.toHaveBeenCalled();
});

test('a sign-out holds when the app is killed before Firebase has done it', async () => {
  await signOutDuringTheCheck();

  const { store, checkFinds } = await launch();
  await checkFinds('elif');

  expect(store.getState().status).toBe('signedOut');
});

test('a deleted account leaves the phone even if no screen has opened yet', async () => {
  await (await openStorage('users/elif', jest.fn())).write(DELETION_REQUESTED, true);

  await (await launch()).checkFinds(null);

  expect((await openStorage('users/elif', jest.fn())).keysUnder('')).toEqual([]);
});
