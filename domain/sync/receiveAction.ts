import { type Action, actionSchema } from '../actions';
import { DAY_MS } from '../classTime';
import type { Instant } from '../fields';

const OLDEST_CLAIM_MS = 7 * DAY_MS;

/** `action` is null when what was sent under this id is not an action. */
export type Received = { id: string; action: Action | null };

/** An action counts for when it happened, but a phone's clock is believed only this far. */
function clampClaimedTime(at: Instant, now: Instant): Instant {
  return Math.min(now, Math.max(at, now - OLDEST_CLAIM_MS));
}

export function receiveAction(sent: { id: string }, now: Instant): Received {
  const { data } = actionSchema.safeParse(sent);
  return { id: sent.id, action: data ? { ...data, at: clampClaimedTime(data.at, now) } : null };
}
