import { QueryObserver } from '@tanstack/react-query';

import { NoConnectionError } from './errors';
import { createQueryClient, refetchCutOff } from './queries';

jest.mock('react-native', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({}));

jest.useFakeTimers();

async function aCardThatFailsOnceWith(error) {
  const queryClient = createQueryClient(jest.fn());
  const queryFn = jest.fn().mockRejectedValueOnce(error).mockResolvedValue('3rd of 24');
  const card = new QueryObserver(queryClient, { queryKey: ['leaderboard'], queryFn });
  card.subscribe(jest.fn());
  await jest.advanceTimersByTimeAsync(5000);
  return { queryClient, status: () => card.getCurrentResult().status };
}

test('a dropped request is repeated by itself', async () => {
  const { status } = await aCardThatFailsOnceWith({ code: 'unavailable' });

  expect(status()).toBe('success');
});

test('a stall is not waited out a second time', async () => {
  const { status } = await aCardThatFailsOnceWith(new NoConnectionError());

  expect(status()).toBe('error');
});

test('a card that was cut off loads once the server is heard from', async () => {
  const { queryClient, status } = await aCardThatFailsOnceWith(new NoConnectionError());

  await refetchCutOff(queryClient);

  expect(status()).toBe('success');
});
