import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { type Auth, GoogleAuthProvider, signInWithCredential } from 'firebase/auth';

import { withPatience } from '../connection';

const GOOGLE = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** Null when the person closes the browser or presses Cancel on Google's page. */
async function askForCode(request: AuthRequest): Promise<string | null> {
  const result = await request.promptAsync(GOOGLE);
  if (result.type !== 'success' && result.type !== 'error') return null;
  if (result.error?.code === 'access_denied') return null;
  if (result.error) throw result.error;
  if (!result.params.code) throw new Error('Google answered without a code.');
  return result.params.code;
}

export async function signInWithGoogle(auth: Auth, clientId: string): Promise<void> {
  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'profile', 'email'],
    // Families share phones, so the last account is never assumed.
    prompt: Prompt.SelectAccount,
  });

  const code = await askForCode(request);
  if (!code) return;

  const exchange = exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier ?? '' } },
    GOOGLE,
  );
  const { idToken } = await withPatience(exchange);
  await signInWithCredential(auth, GoogleAuthProvider.credential(idToken));
}
