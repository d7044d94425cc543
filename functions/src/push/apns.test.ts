import { ApnsError } from 'apns2';

import { apnsSender } from './apns';

const push = { token: 'phone', title: 'Ayşe', body: 'Hello', target: { kind: 'chat', id: 't1' } };

function senderFailingWith(reason) {
  return apnsSender({ send: () => Promise.reject(new ApnsError({ response: { reason } })) });
}

test('a push is an alert, with its target under body', async () => {
  const send = jest.fn();

  await apnsSender({ send })(push);

  expect(send.mock.calls[0][0].buildApnsOptions()).toMatchObject({
    aps: { alert: { title: 'Ayşe', body: 'Hello' } },
    body: { kind: 'chat', id: 't1' },
  });
});

test('a token that Apple has unregistered is dead', async () => {
  expect(await senderFailingWith('Unregistered')(push)).toBe('deadToken');
});

test('a token sent to the wrong host is not taken for dead', async () => {
  await expect(senderFailingWith('BadDeviceToken')(push)).rejects.toMatchObject({
    reason: 'BadDeviceToken',
  });
});
