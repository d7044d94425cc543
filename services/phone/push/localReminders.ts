// The only file that imports Notifee, which is no longer maintained and is absent from Expo Go.
import notifee, {
  AlarmType,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { LocalReminder } from '../../types';
import { CHANNEL_ID, ensureChannel } from './channel';
import type { Notice } from './pushEvents';

/** On Android, Notifee reads a notification's text as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function schedule({ at, title, body, target }: LocalReminder): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id: `${target.kind}-${target.id}-${at}`,
      title: asPlainText(title),
      body: asPlainText(body),
      data: target,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'notification_icon',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      // An inexact alarm may come late, but wakes a dozing phone and needs no permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export async function replaceReminders(reminders: LocalReminder[]): Promise<void> {
  await ensureChannel();
  await notifee.cancelTriggerNotifications();
  for (const reminder of reminders) {
    if (reminder.at > Date.now()) await schedule(reminder);
  }
}

export async function watchReminders(report: (notice: Notice) => void): Promise<void> {
  function pass(notification: Notification | undefined, tapped: boolean): void {
    if (notification?.id) report({ id: notification.id, data: notification.data, tapped });
  }

  async function onEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.DELIVERED) pass(detail.notification, false);
    if (type === EventType.PRESS) pass(detail.notification, true);
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  const launch = await notifee.getInitialNotification();
  pass(launch?.notification, true);
}
