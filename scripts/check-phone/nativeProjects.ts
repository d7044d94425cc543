import { AndroidConfig } from 'expo/config-plugins';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/domain/documents/people';

import { PROJECT_ROOT, runExpo } from './expo';
import type { NativeProjects } from './nativeRules';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'constants/native-texts'];

function findAll(text: string, pattern: RegExp): string[] {
  return [...new Set(text.match(pattern))];
}

/** Works on a copy, as `expo prebuild` also rewrites package.json. */
export async function generateNativeProjects(folder: string): Promise<NativeProjects> {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(folder, input), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(folder, 'node_modules'),
    'junction',
  );
  runExpo(folder, ['prebuild', '--no-install']);

  const read = (file: string): string => readFileSync(path.join(folder, file), 'utf8');
  const android = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(folder, 'android/app/src/main/AndroidManifest.xml'),
  );
  const infoPlist = read('ios/Sayfa/Info.plist');
  const iosSchemeLists = findAll(infoPlist, /CFBundleURLSchemes.*?<\/array>/gs).join('');
  const usageKey = /NS\w+UsageDescription/g;

  return {
    androidPermissions: (android.manifest['uses-permission'] ?? [])
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name']),
    androidSchemes: AndroidConfig.Scheme.getSchemesFromManifest(android),
    iosPermissions: findAll(infoPlist, usageKey),
    iosSchemes: findAll(iosSchemeLists, /(?<=<string>)[^<]+/g),
    iosPermissionTexts: LANGUAGES.map((language) => ({
      language,
      permissions: findAll(
        read(`ios/Sayfa/Supporting/${language}.lproj/InfoPlist.strings`),
        usageKey,
      ),
    })),
  };
}
