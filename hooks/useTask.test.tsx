import '@/services/language';

import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from '@/contexts/services';
import { SessionContext } from '@/contexts/session';
import { PATIENCE_MS } from '@/services/connection';
import { createQueryClient } from '@/services/queries';

import { useTask } from './useTask';

jest.useFakeTimers();

test('a saved edit is done even when the refresh after it stalls', async () => {
  const queryClient = createQueryClient(jest.fn());
  jest.spyOn(queryClient, 'invalidateQueries').mockReturnValue(new Promise(() => {}));
  const onDone = jest.fn();
  const { result } = renderHook(() => useTask(async () => {}, { changes: ['lessons'], onDone }), {
    wrapper: ({ children }) => (
      <ServicesContext value={{ reportError: jest.fn() }}>
        <SessionContext value={{ queryClient }}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </SessionContext>
      </ServicesContext>
    ),
  });

  act(() => result.current.run());
  await act(() => jest.advanceTimersByTimeAsync(PATIENCE_MS));

  expect(onDone).toHaveBeenCalled();
});
