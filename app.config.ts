import type { ExpoConfig } from 'expo/config';

import english from './constants/native-texts/en.json';

export const APPLICATION_ID = 'app.sayfa.course';
const BACKGROUND = '#111318';
const GOLD = '#F0C25A';

/** Expo's template and some libraries declare these; Sayfa uses none. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_FULL_SCREEN_INTENT',
  'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
];

const config: ExpoConfig = {
  name: 'Sayfa',
  slug: 'sayfa',
  version: '1.0.1',
  platforms: ['android', 'ios'],
  // Google sign-in comes back through the application id.
  scheme: ['sayfa', APPLICATION_ID],
  // A fullscreen lesson turns by itself: expo-video gives it its own activity or view controller.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: './constants/native-texts/en.json',
    tr: './constants/native-texts/tr.json',
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '2',
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...english.ios, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 2,
    // A backup would copy the session and the unsent work to another phone.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND,
    },
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND },
    ],
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-image-picker', { cameraPermission: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: GOLD, defaultChannel: 'default' },
    ],
    [
      'expo-build-properties',
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
  ],
  extra: {
    FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
    FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
    FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
    FIREBASE_STORAGE_BUCKET: process.env.FIREBASE_STORAGE_BUCKET,
    GOOGLE_ANDROID_CLIENT_ID: process.env.GOOGLE_ANDROID_CLIENT_ID,
    GOOGLE_IOS_CLIENT_ID: process.env.GOOGLE_IOS_CLIENT_ID,
    SENTRY_DSN: process.env.SENTRY_DSN,
  },
};

export default config;
