import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

/** The server's pushes and app.config.ts name the same channel. */
export const CHANNEL_ID = 'default';

/** Android shows no notification, and no permission prompt, until the app has a channel. */
export async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Sayfa',
    importance: AndroidImportance.HIGH,
  });
}
