import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, cleanupAsync, renderAsync } from '@testing-library/react-native';
import { deleteApp, type FirebaseApp, getApps } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore';
import { AppState, type AppStateStatus, DeviceEventEmitter } from 'react-native';

import { App } from '@/app/App';
import type { Account } from '@/dev/accounts';
import { connectToEmulators, signInAs } from '@/dev/connectToEmulators';
import { FakeMediaStore } from '@/dev/FakeMediaStore';
import { FakePushService } from '@/dev/FakePushService';
import { useConfirmation } from '@/hooks/useConfirmation';
import { hideToast } from '@/hooks/useToast';
import { PhoneDatePicker } from '@/services/phone/PhoneDatePicker';
import { authStorage } from '@/services/storage';

import { backend, freshId } from '../backend';
import { resetClock } from './clock';
import { memoryFiles, memoryMediaCache } from './device';
import { setConnected, useNetInfo } from './mocks/netInfo';

// The SDK also warns of each refused request, such as one under way when an account is deleted.
setLogLevel('error');

const onlineFetch = globalThis.fetch;
const offlineFetch = () => Promise.reject(new TypeError('Network request failed'));

function setOnline(online: boolean) {
  globalThis.fetch = online ? onlineFetch : offlineFetch;
  setConnected(online);
}

function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  return act(async () => DeviceEventEmitter.emit('appState:change', state));
}

async function connect() {
  const firebase = connectToEmulators(backend, getReactNativePersistence(authStorage));
  if (!useNetInfo.getState().isConnected) await disableNetwork(firebase.db);
  return firebase;
}

async function disconnect(app: FirebaseApp) {
  // The emulator reruns, on every later write, each listener whose end it never heard of.
  // One more round trip, though refused, lets those ends arrive before the connection closes.
  await Promise.allSettled([getDocFromServer(doc(getFirestore(app), 'no/such-document'))]);
  await deleteApp(app);
}

async function quit() {
  await cleanupAsync();
  hideToast();
  useConfirmation.setState({ question: null });
  await Promise.all(getApps().map(disconnect));
}

beforeEach(async () => {
  setOnline(true);
  AppState.currentState = 'active';
  focusManager.setFocused(true);
  AppState.addEventListener = (event, listener) =>
    DeviceEventEmitter.addListener(`appState:${event}`, listener);
  await AsyncStorage.clear();
});

afterEach(quit);
afterEach(resetClock);

type Options = {
  /** Who is signed in when the app starts. */
  as?: Account;
  /** Who the provider's button signs in. */
  signsInAs?: Account;
  push?: FakePushService;
};

/** Starts the whole app on a phone with empty storage, against the emulators. */
export async function renderApp({
  as,
  signsInAs = as,
  push = new FakePushService(),
}: Options = {}) {
  let firebase = await connect();
  const files = memoryFiles();
  const services = {
    signIn: jest.fn(async () => signsInAs && signInAs(firebase.auth, signsInAs)),
    mediaStore: new FakeMediaStore(backend, files, freshId()),
    mediaCache: memoryMediaCache(),
    files,
    push,
    reportError: jest.fn(),
    DatePicker: PhoneDatePicker,
  };
  const launch = () => renderAsync(<App services={{ ...services, firebase }} />);

  if (as) await signInAs(firebase.auth, as);
  await launch();

  return {
    ...services,
    signInAs: (account: Account) => act(() => signInAs(firebase.auth, account)),
    background: () => setAppState('background'),
    foreground: () => setAppState('active'),
    async goOffline() {
      await disableNetwork(firebase.db);
      await act(async () => setOnline(false));
    },
    async goOnline() {
      await enableNetwork(firebase.db);
      await act(async () => setOnline(true));
    },
    /** With the same storage, and still offline if it was. */
    async restart() {
      await quit();
      firebase = await connect();
      await launch();
    },
  };
}
