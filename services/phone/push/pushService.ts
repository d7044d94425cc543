import {
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  unregisterForNotificationsAsync,
} from 'expo-notifications';

import type {
  LocalReminder,
  PushAddress,
  PushPermission,
  PushService,
  ReportError,
} from '../../types';
import { ensureChannel } from './channel';
import { replaceReminders, watchReminders } from './localReminders';
import { createPushEvents } from './pushEvents';
import { watchServerPushes } from './serverPushes';

export function createPushService(reportError: ReportError): PushService {
  const events = createPushEvents();
  watchServerPushes(events.report);
  watchReminders(events.report).catch(reportError);

  let lastScheduling = Promise.resolve();

  return {
    onReceive: events.subscribe,

    async getPermission(): Promise<PushPermission> {
      const { granted, canAskAgain } = await getPermissionsAsync();
      if (granted) return 'granted';
      // Android's own status can read "denied" before it has ever asked.
      return canAskAgain ? 'undetermined' : 'denied';
    },

    async requestPermission(): Promise<PushPermission> {
      await ensureChannel();
      const { granted } = await requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },

    async registerToken(): Promise<PushAddress> {
      await ensureChannel();
      const { type, data } = await getDevicePushTokenAsync();
      return { token: data, channel: type === 'ios' ? 'apns' : 'fcm' };
    },

    async releaseToken(): Promise<void> {
      // What is still in the tray was meant for the person who is leaving.
      await dismissAllNotificationsAsync();
      await unregisterForNotificationsAsync();
    },

    setReminders(reminders: LocalReminder[]): Promise<void> {
      // One at a time, or an earlier call could schedule what a later one has just cancelled.
      const replace = (): Promise<void> => replaceReminders(reminders);
      lastScheduling = lastScheduling.then(replace, replace);
      return lastScheduling;
    },
  };
}
