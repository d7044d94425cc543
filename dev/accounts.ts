export type Account = { id: string; displayName: string; email: string };

function account(id: string, displayName: string, about: string): Account & { about: string } {
  return { id, displayName, email: `${id}@example.com`, about };
}

export const TEST_ACCOUNTS = [
  account('elif', 'Elif Yılmaz', 'Learner'),
  account('mert', 'Mert Kaya', 'Learner'),
  account('deniz', 'Deniz', 'New user'),
  account('ayse', 'Ayşe Arslan', 'Teacher'),
  account('destek', 'Selin Aydın', 'Support'),
];

/** The Auth emulator takes plain JSON claims in place of a token that Google signed. */
export function googleIdToken({ id, displayName, email }: Account): string {
  return JSON.stringify({ sub: id, name: displayName, email, email_verified: true });
}
