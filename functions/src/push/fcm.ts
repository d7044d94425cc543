import { FirebaseMessagingError, type Messaging } from 'firebase-admin/messaging';

import type { PushSender } from './types';

const DEAD_TOKEN_CODES = [
  'messaging/registration-token-not-registered',
  'messaging/invalid-registration-token',
];

export function fcmSender(messaging: Pick<Messaging, 'send'>, androidPackage: string): PushSender {
  return async ({ token, title, body, target }) => {
    try {
      await messaging.send({
        token,
        notification: { title, body },
        // expo-notifications parses the JSON under `body` into the notification's data.
        data: { body: JSON.stringify(target) },
        android: {
          priority: 'high',
          restrictedPackageName: androidPackage,
          notification: { channelId: 'default', tag: target.id },
        },
      });
      return 'sent';
    } catch (error) {
      if (error instanceof FirebaseMessagingError && DEAD_TOKEN_CODES.includes(error.code)) {
        return 'deadToken';
      }
      throw error;
    }
  };
}
