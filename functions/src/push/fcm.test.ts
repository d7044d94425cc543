import { FirebaseMessagingError, MessagingClientErrorCode } from 'firebase-admin/messaging';

import { fcmSender } from './fcm';

const push = { token: 'phone', title: 'Ayşe', body: 'Hello', target: { kind: 'chat', id: 't1' } };

function senderFailingWith(code) {
  return fcmSender({ send: () => Promise.reject(new FirebaseMessagingError(code)) }, 'app.sayfa');
}

test('a push goes to the default channel, with its target as JSON under body', async () => {
  const send = jest.fn();

  await fcmSender({ send }, 'app.sayfa')(push);

  expect(send.mock.calls[0][0]).toMatchObject({
    token: 'phone',
    notification: { title: 'Ayşe', body: 'Hello' },
    data: { body: '{"kind":"chat","id":"t1"}' },
    android: { notification: { channelId: 'default' } },
  });
});

test('a token that FCM no longer knows is dead', async () => {
  const sendPush = senderFailingWith(MessagingClientErrorCode.REGISTRATION_TOKEN_NOT_REGISTERED);

  expect(await sendPush(push)).toBe('deadToken');
});

test('an outage is not taken for a dead token', async () => {
  const sendPush = senderFailingWith(MessagingClientErrorCode.SERVER_UNAVAILABLE);

  await expect(sendPush(push)).rejects.toMatchObject({ code: 'messaging/server-unavailable' });
});
