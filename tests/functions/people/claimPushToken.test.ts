import { aNewUser, aWaitingLearner, freshId, read } from '@/tests/support';

test("a phone's token moves from the last person who used it to the caller", async () => {
  const token = freshId();
  const previous = await aWaitingLearner({ pushToken: token, pushChannel: 'apns' });
  const next = await aWaitingLearner();

  await next.call('claimPushToken', { token, channel: 'apns' });

  expect(await read('users', previous.id)).toMatchObject({ pushToken: null, pushChannel: null });
  expect(await read('users', next.id)).toMatchObject({ pushToken: token, pushChannel: 'apns' });
});

test('someone with no account cannot claim a token', async () => {
  const stranger = await aNewUser();

  await expect(
    stranger.call('claimPushToken', { token: freshId(), channel: 'fcm' }),
  ).rejects.toMatchObject({ refusal: 'noAccount' });
});
