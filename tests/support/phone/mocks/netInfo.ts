import { create } from 'zustand';

function stateWhen(online: boolean) {
  return { type: online ? 'wifi' : 'none', isConnected: online, isInternetReachable: online };
}

export const useNetInfo = create(() => stateWhen(true));

export function setConnected(online: boolean) {
  useNetInfo.setState(stateWhen(online));
}

/** As the library does, it also tells a new listener the present state. */
export function addEventListener(listener: (state: ReturnType<typeof stateWhen>) => void) {
  listener(useNetInfo.getState());
  return useNetInfo.subscribe(listener);
}

export const configure = jest.fn();
export const fetch = async () => useNetInfo.getState();

export default { addEventListener, configure, fetch };
