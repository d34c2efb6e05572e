import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { BuildSettings } from './buildSettings';
import type { GoogleSignIn } from './dependencies';

async function requestIdToken(clientId: string, redirectUri: string): Promise<string | null> {
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
  });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error(`Google authorization failed with ${result.error?.code}`);
  }
  if (result.type !== 'success') return null;

  const { code } = result.params;
  const { codeVerifier } = request;
  if (!code || !codeVerifier) throw new Error('Google authorization returned no PKCE code');
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } },
    discovery,
  );
  if (!idToken) throw new Error('The Google token response has no id_token');
  return idToken;
}

export function createGoogleSignIn(settings: BuildSettings): GoogleSignIn | null {
  const [clientId, applicationId] =
    Platform.OS === 'ios'
      ? [settings.googleIosClientId, Constants.expoConfig?.ios?.bundleIdentifier]
      : [settings.googleAndroidClientId, Constants.expoConfig?.android?.package];
  if (!clientId) return null;

  // Google redirects an installed app to its application id, which app.config.ts lists as a scheme.
  return () => requestIdToken(clientId, `${applicationId}:/oauthredirect`);
}
