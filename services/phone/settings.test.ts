import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import appConfig from '@/app.config';

import { parseSettings } from './settings';

const filledIn = Object.fromEntries(Object.keys(appConfig.extra).map((name) => [name, 'set']));

test('the app config hands over every setting that the app reads', () => {
  expect(parseSettings(filledIn)).toEqual(filledIn);
});

test('.env.example lists every setting', () => {
  const listed = Object.keys(parseEnv(readFileSync('.env.example', 'utf8')));
  expect(listed).toEqual(expect.arrayContaining(Object.keys(filledIn)));
});

test('each missing or blank setting is named', () => {
  const extra = { ...filledIn, FIREBASE_API_KEY: undefined, GOOGLE_IOS_CLIENT_ID: ' ' };
  expect(() => parseSettings(extra)).toThrow('without FIREBASE_API_KEY, GOOGLE_IOS_CLIENT_ID.');
});

test('crash reports are optional', () => {
  expect(() => parseSettings({ ...filledIn, SENTRY_DSN: undefined })).not.toThrow();
});
