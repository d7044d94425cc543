import { type Account, googleIdToken } from '@/dev/accounts';
import { PROJECT_ID } from '@/dev/backend';
import { createLogins } from '@/dev/createLogins';
import type { Action, NewAction } from '@/domain/actions';
import {
  type CallableInput,
  type CallableName,
  type CallableReply,
  FUNCTIONS_REGION,
} from '@/domain/callables';

import { auth, backend, freshId, read } from './backend';

// Taken now, so that other people stay connected while a test takes the app offline.
const { fetch } = globalThis;

const { host, ports } = backend;
const SIGN_IN_URL = `http://${host}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=demo`;
const FUNCTIONS_URL = `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;

async function post(url: string, body: object, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Connection: 'close', ...headers },
    body: JSON.stringify(body),
  });
  if (response.status === 404) throw new Error(await response.text());
  const reply = await response.json();
  if (response.ok) return reply;
  const { message = JSON.stringify(reply), status, details } = reply.error ?? {};
  throw Object.assign(new Error(message), { status, refusal: details?.refusal });
}

/** Calls a Cloud Function over HTTP. A failure rejects with its `status` and `refusal`. */
export async function callFunction<Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>,
  idToken?: string,
): Promise<CallableReply<Name>> {
  const headers = idToken ? { Authorization: `Bearer ${idToken}` } : {};
  const { result } = await post(`${FUNCTIONS_URL}/${name}`, { data: input }, headers);
  return result;
}

async function signIn(account: Account): Promise<string> {
  const credential = { providerId: 'google.com', id_token: googleIdToken(account) };
  const { idToken } = await post(SIGN_IN_URL, {
    requestUri: 'http://localhost',
    postBody: new URLSearchParams(credential).toString(),
  });
  return idToken;
}

/** Someone who can sign in, and has not registered yet. */
export async function aNewUser(fields: Partial<Account> = {}) {
  const { id = freshId(), displayName = 'Deniz Demir', email = `${id}@example.com` } = fields;
  const account = { id, displayName, email };
  await createLogins(auth, [account]);
  let idToken: Promise<string> | undefined;

  async function call<Name extends CallableName>(name: Name, input: CallableInput<Name>) {
    idToken ??= signIn(account);
    return callFunction(name, input, await idToken);
  }

  /** An action without an id or a time gets a fresh id and the present. */
  function sync(actions: (Action | NewAction)[]) {
    const stamped = actions.map((action) => ({ id: freshId(), at: Date.now(), ...action }));
    return call('sync', { userId: id, actions: stamped });
  }

  async function coins() {
    return (await read('users', id))?.coins;
  }

  return { ...account, call, sync, coins };
}

export type Person = Awaited<ReturnType<typeof aNewUser>>;
