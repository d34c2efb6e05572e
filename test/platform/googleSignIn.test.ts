import { createHash } from 'node:crypto';

import { TokenRequest } from 'expo-auth-session/build/TokenRequest';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createGoogleSignIn } from '@/platform/googleSignIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: { ios: { bundleIdentifier: 'app.ios' }, android: { package: 'app.android' } },
  },
}));

const SETTINGS = { googleIosClientId: 'ios-client', googleAndroidClientId: 'android-client' };

const tokenRequest = jest.spyOn(TokenRequest.prototype, 'performAsync');

beforeEach(() => tokenRequest.mockResolvedValue({ idToken: 'google-id-token' }));

function stubGoogleRedirect(params: Record<string, string>) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (authUrl, redirectUri) => {
    const state = new URL(authUrl).searchParams.get('state');
    return { type: 'success', url: `${redirectUri}?${new URLSearchParams({ state, ...params })}` };
  });
}

function getAuthorizationParams() {
  const [authUrl] = jest.mocked(openAuthSessionAsync).mock.calls[0];
  return Object.fromEntries(new URL(authUrl).searchParams);
}

test("is null with only the other platform's client id", () => {
  const key = Platform.OS === 'ios' ? 'googleAndroidClientId' : 'googleIosClientId';

  expect(createGoogleSignIn({ [key]: 'client' })).toBeNull();
});

test('resolves to the ID token', async () => {
  stubGoogleRedirect({ code: 'code-1' });

  expect(await createGoogleSignIn(SETTINGS)()).toBe('google-id-token');
});

test("authorizes with this platform's client id and application id", async () => {
  stubGoogleRedirect({ code: 'code-1' });

  await createGoogleSignIn(SETTINGS)();

  expect(getAuthorizationParams()).toMatchObject({
    client_id: `${Platform.OS}-client`,
    redirect_uri: `app.${Platform.OS}:/oauthredirect`,
    scope: 'openid email profile',
  });
});

test('exchanges the code with the verifier of its PKCE challenge', async () => {
  stubGoogleRedirect({ code: 'code-1' });

  await createGoogleSignIn(SETTINGS)();

  const { code_verifier: verifier } = tokenRequest.mock.contexts[0].getQueryBody();
  const challenge = createHash('sha256').update(verifier).digest('base64url');
  expect(getAuthorizationParams().code_challenge).toBe(challenge);
});

test('resolves to null when the user closes the browser', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel' });

  expect(await createGoogleSignIn(SETTINGS)()).toBeNull();
});

test('resolves to null when the user declines consent', async () => {
  stubGoogleRedirect({ error: 'access_denied' });

  expect(await createGoogleSignIn(SETTINGS)()).toBeNull();
});

test('rejects a redirect that belongs to another request', async () => {
  stubGoogleRedirect({ code: 'code-1', state: 'other' });

  await expect(createGoogleSignIn(SETTINGS)()).rejects.toThrow('state_mismatch');
});
