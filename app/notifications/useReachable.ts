import { useInForeground } from '@/hooks/useInView';
import { useOnline } from '@/hooks/useOnline';

/** An effect that depends on this runs again on reconnect and on return to the app. */
export function useReachable(): boolean {
  const online = useOnline();
  return useInForeground() && online;
}
