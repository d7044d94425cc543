import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export function useInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** Whether this screen is on top and the app is in the foreground. */
export function useInView(): boolean {
  const inForeground = useInForeground();
  return useIsFocused() && inForeground;
}
