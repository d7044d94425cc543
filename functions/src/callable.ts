import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import { type CallableFunction, HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { SafeParseReturnType } from 'zod/v3';

import {
  type CallableInput,
  callableInputs,
  type CallableName,
  type CallableReply,
  FUNCTIONS_REGION,
} from '@/domain/callables';
import type { Instant } from '@/domain/fields';
import type { Refusal } from '@/domain/refusals';

/** Who is calling, as their sign-in token says, and when, by the server's clock. */
export type Call = { db: Firestore; uid: string; email: string; now: Instant };

// The default of a minute can be too short to link a full class, or to erase a long term's records.
const OPTIONS = { region: FUNCTIONS_REGION, timeoutSeconds: 300 };

type Inputs = { [Name in CallableName]: CallableInput<Name> };

const parsers: {
  [Name in CallableName]: {
    safeParse: (data: unknown) => SafeParseReturnType<unknown, Inputs[Name]>;
  };
} = callableInputs;

export function refuse(refusal: Refusal, message: string = refusal): never {
  throw new HttpsError('failed-precondition', message, { refusal });
}

/** Firestore rejects half an emoji, which would fail the same call on every retry. */
function withWellFormedText(data: unknown): unknown {
  return JSON.parse(JSON.stringify(data), (_key, value: unknown) =>
    typeof value === 'string' ? value.toWellFormed() : value,
  );
}

/** Left alone, a crash would reach the phone as `internal`, which is also its code for no signal. */
function failAsServerFault(error: unknown): never {
  if (error instanceof HttpsError) throw error;
  logger.error(error);
  throw new HttpsError('unknown', 'The server failed.');
}

export function callable<Name extends CallableName>(
  name: Name,
  handle: (call: Call, input: Inputs[Name]) => Promise<CallableReply<Name>>,
): CallableFunction<unknown, Promise<CallableReply<Name>>> {
  return onCall(OPTIONS, ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'Sign in first.');
    const input = parsers[name].safeParse(withWellFormedText(data));
    if (!input.success) refuse('invalid', input.error.issues[0]?.message);
    const email = auth.token.email ?? '';
    return handle({ db: getFirestore(), uid: auth.uid, email, now: Date.now() }, input.data).catch(
      failAsServerFault,
    );
  });
}
