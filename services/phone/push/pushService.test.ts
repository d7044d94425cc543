import notifee, { AlarmType, EventType } from '@notifee/react-native';
import * as Notifications from 'expo-notifications';

import { createPushService } from './pushService';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));
jest.mock('@notifee/react-native', () => ({
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
  EventType: { PRESS: 1, DELIVERED: 3 },
  TriggerType: {},
  cancelTriggerNotifications: jest.fn(),
  createTriggerNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

const chat = { kind: 'chat', id: 'thread' };
const assignment = { kind: 'assignment', id: 'unit-3' };

const aPush = (data, date = 1) => ({ date, request: { identifier: 'push', content: { data } } });
const aReminderIn = (ms) => ({ at: Date.now() + ms, title: 'Due', body: '', target: assignment });
const startApp = () => createPushService(jest.fn());

function tap(notification) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });
}

function eventsOf(push) {
  const events = [];
  push.onReceive((event) => events.push(event));
  return events;
}

function scheduledTriggers() {
  const triggers = [];
  notifee.createTriggerNotification.mockImplementation(async (_shown, when) => triggers.push(when));
  notifee.cancelTriggerNotifications.mockImplementation(async () => triggers.splice(0));
  return triggers;
}

test('the push that started the app opens its item once', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: aPush(chat) });
  const push = startApp();
  expect(eventsOf(push)).toEqual([{ target: chat, tapped: true }]);
  expect(eventsOf(push)).toEqual([]);
});

test('a reminder reported both as a press and as the launch opens once', async () => {
  const notification = { id: 'reminder', data: assignment };
  notifee.getInitialNotification.mockResolvedValue({ notification });
  const events = eventsOf(startApp());
  await notifee.onBackgroundEvent.mock.lastCall[0]({
    type: EventType.PRESS,
    detail: { notification },
  });
  expect(events).toEqual([{ target: assignment, tapped: true }]);
});

test('a later push for the same thread opens it again', () => {
  const events = eventsOf(startApp());
  tap(aPush(chat, 1));
  tap(aPush(chat, 2));
  expect(events).toHaveLength(2);
});

test('a push of an unknown kind opens nothing', () => {
  const events = eventsOf(startApp());
  tap(aPush({ kind: 'offer', id: 'x' }));
  expect(events).toEqual([]);
});

test('a push that only arrives is not a tap', () => {
  const events = eventsOf(startApp());
  Notifications.addNotificationReceivedListener.mock.lastCall[0](aPush(chat));
  expect(events).toEqual([{ target: chat, tapped: false }]);
});

test.each([
  ['chat', false],
  ['motivation', true],
])('in the open app, a %s push shows a banner: %s', async (kind, shouldShowBanner) => {
  startApp();
  const { handleNotification } = Notifications.setNotificationHandler.mock.lastCall[0];
  expect(await handleNotification(aPush({ kind, id: 'x' }))).toMatchObject({ shouldShowBanner });
});

test.each([
  [{ granted: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (answer, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
  expect(await startApp().getPermission()).toBe(permission);
});

test.each([
  ['ios', 'apns'],
  ['android', 'fcm'],
])('an %s token is for %s', async (type, channel) => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type, data: 'token' });
  expect(await startApp().registerToken()).toEqual({ token: 'token', channel });
});

test('the tray is emptied even when the token cannot be released', async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('offline'));
  await expect(startApp().releaseToken()).rejects.toThrow('offline');
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('a reminder is an inexact alarm, which needs no permission', async () => {
  const triggers = scheduledTriggers();
  const reminder = aReminderIn(60_000);
  await startApp().setReminders([reminder]);
  expect(triggers).toMatchObject([
    { timestamp: reminder.at, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
  ]);
});

test("an assignment's title is not taken for HTML on Android", async () => {
  await startApp().setReminders([{ ...aReminderIn(60_000), body: 'Q&A: <a> or <an>' }]);
  const [{ body }] = notifee.createTriggerNotification.mock.lastCall;
  expect(body).toBe('Q&amp;A: &lt;a> or &lt;an>');
});

test('a reminder whose time has passed is not announced again', async () => {
  const triggers = scheduledTriggers();
  await startApp().setReminders([aReminderIn(-1)]);
  expect(triggers).toEqual([]);
});

test('of two overlapping calls, the later decides the reminders', async () => {
  const triggers = scheduledTriggers();
  const push = startApp();
  await Promise.all([push.setReminders([aReminderIn(60_000)]), push.setReminders([])]);
  expect(triggers).toEqual([]);
});
