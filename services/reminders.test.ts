import AsyncStorage from '@react-native-async-storage/async-storage';

import { scheduleReminders } from './reminders';
import { openStorage } from './storage';

const at = (time) => Date.parse(`2027-03-${time}+03:00`);
const aReminder = (time) => ({ at: at(time), target: { kind: 'assignment', id: 'verbs' } });

/** Gives what the phone is asked to announce. */
async function openAppAt(time, reminders) {
  jest.setSystemTime(at(time));
  const push = { setReminders: jest.fn() };
  await scheduleReminders(push, await openStorage('elif', jest.fn()), reminders);
  return push.setReminders.mock.lastCall[0];
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

test('a new due date moves a reminder that is still to come', async () => {
  await openAppAt('09T12:00', [aReminder('09T18:00')]);

  expect(await openAppAt('09T17:00', [aReminder('12T18:00')])).toEqual([aReminder('12T18:00')]);
});

test('a new due date brings no second reminder', async () => {
  await openAppAt('09T12:00', [aReminder('09T18:00')]);
  await openAppAt('10T09:00', []);

  expect(await openAppAt('10T12:00', [aReminder('12T18:00')])).toEqual([]);
});

test('an assignment first seen after its 18:00 is announced for its new date', async () => {
  await openAppAt('09T20:00', [aReminder('09T18:00')]);

  expect(await openAppAt('10T12:00', [aReminder('12T18:00')])).toEqual([aReminder('12T18:00')]);
});
