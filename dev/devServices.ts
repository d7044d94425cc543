import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { phoneFiles } from '@/services/phone/files';
import { phoneMediaCache } from '@/services/phone/mediaCache';
import { PhoneDatePicker } from '@/services/phone/PhoneDatePicker';
import { authStorage } from '@/services/storage';
import type { Services } from '@/services/types';

import { chooseAccount } from './AccountChooser';
import { connectToEmulators, signInAs } from './connectToEmulators';
import { FakeMediaStore } from './FakeMediaStore';
import { FakePushService } from './FakePushService';
import { findBackend } from './findBackend';
import { previewFiles } from './preview/files';
import { previewMediaCache } from './preview/mediaCache';
import { PreviewDatePicker } from './preview/PreviewDatePicker';

const PHONE = { files: phoneFiles, mediaCache: phoneMediaCache, DatePicker: PhoneDatePicker };
const BROWSER = {
  files: previewFiles,
  mediaCache: previewMediaCache,
  DatePicker: PreviewDatePicker,
};

export function createDevServices(): Services {
  const inBrowser = Platform.OS === 'web';
  const device = inBrowser ? BROWSER : PHONE;
  const persistence = inBrowser ? browserLocalPersistence : getReactNativePersistence(authStorage);

  const backend = findBackend();
  const firebase = connectToEmulators(backend, persistence);
  const mediaStore = new FakeMediaStore(backend, device.files, globalThis.sayfaLaunch?.mediaClient);
  const push = new FakePushService();
  globalThis.sayfa = { mediaStore, push, signInAs: (account) => signInAs(firebase.auth, account) };

  async function signIn(): Promise<void> {
    const account = await chooseAccount();
    if (account) await signInAs(firebase.auth, account);
  }

  return { ...device, firebase, signIn, mediaStore, push, reportError: console.warn };
}
