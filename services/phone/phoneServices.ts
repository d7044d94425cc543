import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { getStorage } from 'firebase/storage';
import { Platform } from 'react-native';

import { FUNCTIONS_REGION } from '@/domain/callables';

import { openFirestore } from '../openFirestore';
import { authStorage } from '../storage';
import type { Services } from '../types';
import { startCrashReports } from './crashReports';
import { phoneFiles } from './files';
import { signInWithGoogle } from './googleSignIn';
import { phoneMediaCache } from './mediaCache';
import { createMediaStore } from './mediaStore';
import { PhoneDatePicker } from './PhoneDatePicker';
import { createPushService } from './push/pushService';
import type { Settings } from './settings';

export function createPhoneServices(settings: Settings): Services {
  // First, so that a failure in the rest is reported too.
  const reportError = startCrashReports(settings.SENTRY_DSN);

  const app = initializeApp({
    apiKey: settings.FIREBASE_API_KEY,
    projectId: settings.FIREBASE_PROJECT_ID,
    appId: settings.FIREBASE_APP_ID,
    storageBucket: settings.FIREBASE_STORAGE_BUCKET,
  });
  const auth = initializeAuth(app, { persistence: getReactNativePersistence(authStorage) });
  const googleClientId =
    Platform.OS === 'ios' ? settings.GOOGLE_IOS_CLIENT_ID : settings.GOOGLE_ANDROID_CLIENT_ID;

  return {
    firebase: { auth, db: openFirestore(app), functions: getFunctions(app, FUNCTIONS_REGION) },
    signIn: () => signInWithGoogle(auth, googleClientId),
    mediaStore: createMediaStore(getStorage(app)),
    mediaCache: phoneMediaCache,
    files: phoneFiles,
    push: createPushService(reportError),
    reportError,
    DatePicker: PhoneDatePicker,
  };
}
