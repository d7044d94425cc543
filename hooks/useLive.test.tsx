import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { SessionContext } from '@/contexts/session';
import { createQueryClient } from '@/services/queries';

import { useLive } from './useLive';

jest.useFakeTimers();

test('a listener that failed behind cached data starts again by itself', async () => {
  const queryClient = createQueryClient(jest.fn());
  const session = { queryClient, storage: { readCache: () => 'cached' } };
  const watch = jest
    .fn((_database, { next }) => next('fresh'))
    .mockImplementationOnce((_database, { error }) => error(new Error('permission-denied')));
  const { result } = renderHook(() => useLive(['users', 'elif'], watch), {
    wrapper: ({ children }) => (
      <SessionContext value={session}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </SessionContext>
    ),
  });

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(result.current).toMatchObject({ data: 'fresh', error: null });
});
