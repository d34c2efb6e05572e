import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeTokenStorage } from '../fakes/createFakeDependencies';
import { createFakeServer, FAKE_PASSWORD } from '../fakeServer/createFakeServer';
import { createSession } from '../fakeServer/sessions';
import { renderApp } from '../renderApp';
import { fillFields, pressButton, returnToForeground } from '../userActions';

const SIGNED_OUT_TITLE = 'Share your own';

function createAccount() {
  const server = createFakeServer();
  return { server, user: server.insertUser({ email: 'ann@example.com' }) };
}

function renderWithTokenStorage({ server, user }, tokenStorage, url = '/profile') {
  return renderApp({
    server,
    url,
    storedState: { account: { user } },
    dependencies: { tokenStorage },
  });
}

function waitForProfileRequests(server, requestCount = 1) {
  return waitFor(() => expect(server.getRequests('getMe')).toHaveLength(requestCount));
}

async function revokeSession(server) {
  await waitForProfileRequests(server);
  server.state.sessions.clear();
}

describe('start-up', () => {
  test('stays signed in while offline', async () => {
    const account = createAccount();
    account.server.setOffline(true);

    await renderApp({ ...account, url: '/profile' });

    expect(await screen.findByText('ann@example.com')).toBeOnTheScreen();
  });

  test('stays signed in when the server answers 503', async () => {
    const account = createAccount();
    account.server.failNextRequest('getMe', 503, 'service_unavailable');

    await renderApp({ ...account, url: '/profile' });
    await waitForProfileRequests(account.server);

    expect(screen.getByText('ann@example.com')).toBeOnTheScreen();
  });

  test('keeps a token that only the phone’s clock calls expired', async () => {
    const account = createAccount();
    const { token } = createSession(account.server.state, account.user, -3600);

    await renderWithTokenStorage(account, createFakeTokenStorage(token));
    await waitForProfileRequests(account.server);

    expect(screen.getByText('ann@example.com')).toBeOnTheScreen();
  });

  test('starts signed out with a malformed token', async () => {
    await renderWithTokenStorage(createAccount(), createFakeTokenStorage('not a jwt'));

    expect(await screen.findByText(SIGNED_OUT_TITLE)).toBeOnTheScreen();
  });

  test('starts signed out when the keychain cannot be read', async () => {
    const getToken = () => Promise.reject(new Error('Could not decrypt the value'));

    await renderWithTokenStorage(createAccount(), { ...createFakeTokenStorage(), getToken });

    expect(await screen.findByText(SIGNED_OUT_TITLE)).toBeOnTheScreen();
  });

  test('refreshes the stored profile', async () => {
    const account = createAccount();
    account.server.state.accounts[0].user = { ...account.user, displayName: 'Ann Okafor' };

    await renderApp({ ...account, url: '/profile' });

    expect(await screen.findByText('Ann Okafor')).toBeOnTheScreen();
  });
});

test('refreshes the stored profile on return to the foreground', async () => {
  const { server, user } = createAccount();
  await renderApp({ server, user, url: '/profile' });
  await waitForProfileRequests(server);
  server.state.accounts[0].user = { ...user, role: 'admin' };

  await returnToForeground();

  expect(await screen.findByText('Admin review')).toBeOnTheScreen();
});

describe('expiry', () => {
  test('leads to Sign in when the token runs out on a screen that needs an account', async () => {
    const account = createAccount();
    const { token } = createSession(account.server.state, account.user, 4);
    await renderWithTokenStorage(account, createFakeTokenStorage(token), '/settings/password');

    await revokeSession(account.server);

    expect(await screen.findByText('Sign in again', {}, { timeout: 10_000 })).toBeOnTheScreen();
  });

  test('returns to the interrupted screen after signing in', async () => {
    const account = createAccount();
    await renderApp({ ...account, url: '/settings/password' });
    await revokeSession(account.server);
    await returnToForeground();
    await screen.findByText('Sign in again');

    fillFields({ Email: 'ann@example.com', Password: FAKE_PASSWORD });
    await pressButton('Sign in');

    await waitFor(() => expect(screen).toHavePathname('/settings/password'));
  });

  test('leaves Discover and its Posts on screen', async () => {
    const { server, user } = createAccount();
    const listing = { state: 'approved', category: 'travel', language: 'en', note: null };
    server.insertItem({ title: 'Dolomites', listing });
    const { dependencies } = await renderApp({ server, user, url: '/discover' });
    await screen.findByText('Dolomites');
    await revokeSession(server);
    server.handlers.listListedPosts = () => new Promise(() => {});

    await returnToForeground();

    await waitFor(async () => expect(await dependencies.tokenStorage.getToken()).toBeNull());
    expect(screen.getByText('Dolomites')).toBeOnTheScreen();
  });

  test('leads to Sign in once a reader reaches a screen that needs an account', async () => {
    await renderWithTokenStorage(createAccount(), createFakeTokenStorage(null), '/discover');

    act(() => router.push('/settings/password'));

    expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
  });

  test('leads to Sign in when the server refuses the token of an action', async () => {
    const account = createAccount();
    await renderApp({ ...account, url: '/profile' });
    await revokeSession(account.server);

    await pressButton('Add a profile photo');

    expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  async function signOut() {
    await pressButton('Sign out');
    await screen.findByText(/This phone will forget the phrases/);
    await pressButton('Sign out');
    await screen.findByText(SIGNED_OUT_TITLE);
  }

  test('ends the session on the server', async () => {
    const account = createAccount();
    await renderApp({ ...account, url: '/profile' });

    await signOut();

    expect(account.server.state.sessions.size).toBe(0);
  });

  test('deletes the token while offline', async () => {
    const account = createAccount();
    const { dependencies } = await renderApp({ ...account, url: '/profile' });
    account.server.setOffline(true);

    await signOut();

    expect(await dependencies.tokenStorage.getToken()).toBeNull();
  });
});
