import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type Notification,
  type NotificationBehavior,
  setNotificationHandler,
} from 'expo-notifications';

import type { Notice } from './pushEvents';

/** An open app already shows a chat message, in its thread or as a badge. */
async function behaviourWhileOpen({ request }: Notification): Promise<NotificationBehavior> {
  const announce = request.content.data?.kind !== 'chat';
  return {
    shouldShowBanner: announce,
    shouldShowList: announce,
    shouldPlaySound: announce,
    shouldSetBadge: false,
  };
}

function noticeOf({ request, date }: Notification, tapped: boolean): Notice {
  // Pushes that replace one another share an identifier, so the time tells them apart.
  return { id: `${request.identifier}-${date}`, data: request.content.data, tapped };
}

export function watchServerPushes(report: (notice: Notice) => void): void {
  setNotificationHandler({ handleNotification: behaviourWhileOpen });
  addNotificationReceivedListener((notification) => report(noticeOf(notification, false)));
  addNotificationResponseReceivedListener((tap) => report(noticeOf(tap.notification, true)));

  const launch = getLastNotificationResponse();
  if (launch) report(noticeOf(launch.notification, true));
  clearLastNotificationResponse();
}
