/** What `expo prebuild` wrote. Gradle adds the libraries' own permissions later. */
export type NativeProjects = {
  androidPermissions: string[];
  androidSchemes: string[];
  iosPermissions: string[];
  iosSchemes: string[];
  iosPermissionTexts: { language: string; permissions: string[] }[];
};

const ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
];
const IOS_PERMISSIONS = ['NSMicrophoneUsageDescription', 'NSPhotoLibraryUsageDescription'];

export function differences(subject: string, found: string[], expected: string[]): string[] {
  const missing = expected.filter((item) => !found.includes(item));
  const unexpected = found.filter((item) => !expected.includes(item));
  return [
    ...missing.map((item) => `${subject}: ${item} is missing.`),
    ...unexpected.map((item) => `${subject}: ${item} is not expected.`),
  ];
}

export function nativeProblems(projects: NativeProjects, applicationId: string): string[] {
  const schemes = ['sayfa', applicationId];
  return [
    ...differences('Android permissions', projects.androidPermissions, ANDROID_PERMISSIONS),
    ...differences('Android schemes', projects.androidSchemes, schemes),
    ...differences('iOS permissions', projects.iosPermissions, IOS_PERMISSIONS),
    ...differences('iOS schemes', projects.iosSchemes, schemes),
    ...projects.iosPermissionTexts.flatMap(({ language, permissions }) =>
      differences(`iOS permission texts (${language})`, permissions, IOS_PERMISSIONS),
    ),
  ];
}
