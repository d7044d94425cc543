import { createContext, useContext } from 'react';

import type { Storage } from '@/services/storage';
import type { Services } from '@/services/types';

import { required } from './required';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return required(useContext(ServicesContext), 'the services');
}

export const PhoneStorageContext = createContext<Storage | null>(null);

/** What belongs to the phone, whoever is signed in. */
export function usePhoneStorage(): Storage {
  return required(useContext(PhoneStorageContext), "the phone's storage");
}
