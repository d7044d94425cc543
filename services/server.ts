import { type Functions, httpsCallable } from 'firebase/functions';

import type { CallableInput, CallableName, CallableReply } from '@/domain/callables';

import { requireConnection, withPatience } from './connection';

export type CallServer = <Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
  extraTimeMs?: number,
) => Promise<CallableReply<Name>>;

const CALL_TIMEOUT_MS = 45_000;

export function connectServer(functions: Functions): CallServer {
  return async <Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
    extraTimeMs = 0,
  ) => {
    requireConnection();
    const timeout = CALL_TIMEOUT_MS + extraTimeMs;
    const call = httpsCallable<CallableInput<Name>, CallableReply<Name>>(functions, name, {
      timeout,
    });
    // The SDK's own time limit starts only once it has a sign-in token, which can take minutes.
    return (await withPatience(call(input), timeout)).data;
  };
}
