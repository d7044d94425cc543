import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { signInWithCredential } from 'firebase/auth';

import { PATIENCE_MS } from '../connection';
import { NoConnectionError } from '../errors';
import { signInWithGoogle } from './googleSignIn';

jest.mock('react-native', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('expo-application', () => ({ applicationId: 'app.sayfa.course' }));
jest.mock('expo-auth-session', () => ({
  AuthRequest: jest.fn(),
  exchangeCodeAsync: jest.fn(),
  Prompt: {},
}));
jest.mock('firebase/auth', () => ({
  GoogleAuthProvider: { credential: (idToken) => ({ idToken }) },
  signInWithCredential: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.useRealTimers());

function googleAnswers(result) {
  AuthRequest.mockReturnValue({ codeVerifier: 'verifier', promptAsync: async () => result });
  exchangeCodeAsync.mockResolvedValue({ idToken: 'id-token' });
}

test("Google's ID token signs in to Firebase", async () => {
  googleAnswers({ type: 'success', params: { code: 'code' } });
  await signInWithGoogle('auth', 'client');
  expect(signInWithCredential).toHaveBeenCalledWith('auth', { idToken: 'id-token' });
});

test('the code is exchanged with its PKCE verifier and redirect', async () => {
  googleAnswers({ type: 'success', params: { code: 'code' } });
  await signInWithGoogle('auth', 'client');
  expect(exchangeCodeAsync.mock.lastCall[0]).toEqual({
    clientId: 'client',
    code: 'code',
    redirectUri: 'app.sayfa.course:/oauthredirect',
    extraParams: { code_verifier: 'verifier' },
  });
});

test.each([
  { type: 'cancel' },
  { type: 'dismiss' },
  { type: 'error', error: { code: 'access_denied' } },
])('backing out as %j ends quietly', async (result) => {
  googleAnswers(result);
  await signInWithGoogle('auth', 'client');
  expect(signInWithCredential).not.toHaveBeenCalled();
});

test('an answer to another request is an error, even with a code', async () => {
  googleAnswers({ type: 'error', error: new Error('state_mismatch'), params: { code: 'code' } });
  await expect(signInWithGoogle('auth', 'client')).rejects.toThrow('state_mismatch');
});

test('a failed exchange is an error', async () => {
  googleAnswers({ type: 'success', params: { code: 'code' } });
  exchangeCodeAsync.mockRejectedValue(new Error('offline'));
  await expect(signInWithGoogle('auth', 'client')).rejects.toThrow('offline');
});

test('an exchange that goes unanswered is an error', async () => {
  jest.useFakeTimers();
  googleAnswers({ type: 'success', params: { code: 'code' } });
  exchangeCodeAsync.mockReturnValue(new Promise(() => {}));
  const failed = jest.fn();

  signInWithGoogle('auth', 'client').catch(failed);
  await jest.advanceTimersByTimeAsync(PATIENCE_MS);

  expect(failed).toHaveBeenCalledWith(expect.any(NoConnectionError));
});
