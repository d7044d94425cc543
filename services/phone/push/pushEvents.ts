import { pushTargetSchema } from '@/domain/pushTarget';

import type { PushEvent } from '../../types';

/** A notification that arrived or was tapped, from the server or from this phone. */
export type Notice = { id: string; data: unknown; tapped: boolean };

type Listener = (event: PushEvent) => void;

type PushEvents = {
  report: (notice: Notice) => void;
  subscribe: (listener: Listener) => () => void;
};

/**
 * The tap that starts the app comes before any screen listens, and can come twice: as an event
 * and as the launch notification. This holds it for the first listener and passes it on once.
 */
export function createPushEvents(): PushEvents {
  const listeners = new Set<Listener>();
  const tappedIds = new Set<string>();
  let waitingTap: PushEvent | null = null;

  return {
    report({ id, data, tapped }: Notice): void {
      const target = pushTargetSchema.safeParse(data);
      if (!target.success || tappedIds.has(id)) return;

      const event = { target: target.data, tapped };
      if (tapped) tappedIds.add(id);
      if (tapped && listeners.size === 0) waitingTap = event;
      listeners.forEach((listener) => listener(event));
    },

    subscribe(listener: Listener): () => void {
      const tap = waitingTap;
      waitingTap = null;
      listeners.add(listener);
      if (tap) listener(tap);
      return () => void listeners.delete(listener);
    },
  };
}
