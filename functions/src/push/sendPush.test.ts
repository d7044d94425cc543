const mockSendWithFcm = jest.fn();
const mockApnsClient = jest.fn(() => ({ send: jest.fn() }));

jest.mock('firebase-admin/messaging', () => ({ getMessaging: () => ({ send: mockSendWithFcm }) }));
jest.mock('apns2', () => ({ ...jest.requireActual('apns2'), ApnsClient: mockApnsClient }));

const push = { token: 'phone', title: 'Ayşe', body: 'Hello', target: { kind: 'chat', id: 't1' } };

async function senderWith(settings) {
  jest.resetModules();
  jest.clearAllMocks();
  jest.replaceProperty(process, 'env', settings);
  return (await import('./sendPush')).sendPush;
}

test.each([
  ['fcm', 'ANDROID_PACKAGE'],
  ['apns', 'IOS_BUNDLE_ID'],
])('without settings, %s sends nothing and names %s', async (channel, setting) => {
  const sendPush = await senderWith({});

  await expect(sendPush({ ...push, channel })).rejects.toThrow(setting);
  expect(mockSendWithFcm).not.toHaveBeenCalled();
  expect(mockApnsClient).not.toHaveBeenCalled();
});

test('an Android push needs none of the APNs settings', async () => {
  const sendPush = await senderWith({ ANDROID_PACKAGE: 'app.sayfa' });

  await sendPush({ ...push, channel: 'fcm' });

  expect(mockSendWithFcm).toHaveBeenCalledTimes(1);
});

test('iPhone pushes share one production client', async () => {
  const sendPush = await senderWith({
    IOS_BUNDLE_ID: 'app.sayfa',
    APNS_TEAM_ID: 'team',
    APNS_KEY_ID: 'id',
    APNS_SIGNING_KEY: 'key',
  });

  await sendPush({ ...push, channel: 'apns' });
  await sendPush({ ...push, channel: 'apns' });

  expect(mockApnsClient.mock.calls).toMatchObject([
    [{ defaultTopic: 'app.sayfa', host: 'api.push.apple.com' }],
  ]);
});
