import { type Auth, signOut } from 'firebase/auth';

import { authStorage } from '@/services/storage';

const RUN_KEY = 'developmentRun';

/** Each `npm run dev` starts a fresh database, which what the app kept would not match. */
export async function forgetEarlierRun(auth: Auth): Promise<void> {
  const run = process.env.EXPO_PUBLIC_SAYFA_RUN;
  if (!run || run === (await authStorage.getItem(RUN_KEY))) return;
  await signOut(auth);
  await authStorage.setItem(RUN_KEY, run);
  const earlierKeys = (await authStorage.getAllKeys()).filter((key) => key !== RUN_KEY);
  await Promise.all(earlierKeys.map((key) => authStorage.removeItem(key)));
}
