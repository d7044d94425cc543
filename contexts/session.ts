import { createContext, useContext } from 'react';

import type { User } from '@/domain/documents/people';
import type { Session } from '@/services/session';

import { required } from './required';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return required(useContext(SessionContext), 'someone signed in');
}

/** Without what every sync changes, which would redraw every screen. `useCoins` has the balance. */
export type SignedInUser = Omit<User, 'coins' | 'lastActiveAt'>;

export const UserContext = createContext<SignedInUser | null>(null);

/** The signed-in person's document, live. */
export function useUser(): SignedInUser {
  return required(useContext(UserContext), 'a registered user');
}
