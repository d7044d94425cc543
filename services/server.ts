import { type Functions, httpsCallable } from 'firebase/functions';

import type { CallableInput, CallableName, CallableReply } from '@/domain/callables';

import { requireConnection } from './connection';

export type CallServer = <Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
) => Promise<CallableReply<Name>>;

const CALL_TIMEOUT_MS = 45_000;

export function connectServer(functions: Functions): CallServer {
  return async <Name extends CallableName>(name: Name, input: CallableInput<Name>) => {
    requireConnection();
    const call = httpsCallable<CallableInput<Name>, CallableReply<Name>>(functions, name, {
      timeout: CALL_TIMEOUT_MS,
    });
    return (await call(input)).data;
  };
}
