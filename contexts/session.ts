import { createContext, useContext } from 'react';

import type { User } from '@/domain/documents/people';
import type { Session } from '@/services/session';

import { required } from './required';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return required(useContext(SessionContext), 'someone signed in');
}

export const UserContext = createContext<User | null>(null);

/** The signed-in person's document, live. */
export function useUser(): User {
  return required(useContext(UserContext), 'a registered user');
}
