import { type ApnsClient, ApnsError, Errors, Notification } from 'apns2';

import type { PushSender } from './types';

export function apnsSender(client: Pick<ApnsClient, 'send'>): PushSender {
  return async ({ token, title, body, target }) => {
    try {
      await client.send(
        new Notification(token, {
          alert: { title, body },
          sound: 'default',
          threadId: target.id,
          // expo-notifications takes the object under `body` as the notification's data.
          data: { body: target },
        }),
      );
      return 'sent';
    } catch (error) {
      // Not BadDeviceToken: every good token gets that answer when the wrong APNs host is set.
      if (error instanceof ApnsError && error.reason === Errors.unregistered) return 'deadToken';
      throw error;
    }
  };
}
