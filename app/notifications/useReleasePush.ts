import { usePhoneStorage, useServices } from '@/contexts/services';
import { useSession, useUser } from '@/contexts/session';
import { withPatience } from '@/services/connection';
import { holdsToken, silencePhone } from '@/services/pushToken';

const MOMENT_MS = 1500;

/** For a sign-out: ends this person's pushes and reminders. It never rejects, nor waits long. */
export function useReleasePush(): () => Promise<void> {
  const { push, reportError } = useServices();
  const phoneStorage = usePhoneStorage();
  const { database } = useSession();
  const { id, pushToken } = useUser();

  async function clearAddress(): Promise<void> {
    // A phone that was never allowed to notify leaves the person's other phone its pushes.
    if (!pushToken || !holdsToken(phoneStorage)) return;
    await database.update('users', id, { pushToken: null, pushChannel: null });
  }

  return async () => {
    const steps = [clearAddress(), silencePhone(push, phoneStorage)];
    const settled = Promise.all(steps.map((step) => step.catch(reportError)));
    await withPatience(settled, MOMENT_MS).catch(reportError);
  };
}
