import type { Auth } from 'firebase-admin/auth';

import type { Account } from './accounts';

/** Links each account to Google beforehand, so that signing in gives the uid that we chose. */
export async function createLogins(auth: Auth, accounts: Account[]): Promise<void> {
  const { errors } = await auth.importUsers(
    accounts.map(({ id: uid, displayName, email }) => ({
      uid,
      displayName,
      email,
      emailVerified: true,
      providerData: [{ providerId: 'google.com', uid, displayName, email }],
    })),
  );
  if (errors[0]) throw errors[0].error;
}
