import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeServer, FAKE_PASSWORD } from '../fakeServer/createFakeServer';
import { FAKE_CODE } from '../fakeServer/routes/accounts';
import { renderApp } from '../renderApp';
import { fillFields, pressButton } from '../userActions';

async function renderSignIn(dependencies = {}) {
  const server = createFakeServer();
  server.insertUser({ email: 'ann@example.com' });
  const app = await renderApp({ server, url: '/profile', dependencies });
  await pressButton('Sign in');
  return app;
}

async function submitSignIn(email = 'ann@example.com', password = FAKE_PASSWORD) {
  fillFields({ Email: email, Password: password });
  await pressButton('Sign in');
}

describe('with a password', () => {
  test('returns to the calling screen, also after a visit to Sign up', async () => {
    await renderSignIn();
    await pressButton('Create account');
    await pressButton('Sign in');

    await submitSignIn();

    await waitFor(() => expect(screen).toHavePathname('/profile'));
    expect(screen.getByText('ann@example.com')).toBeOnTheScreen();
  });

  test('normalizes the email as keyboards type it', async () => {
    const { server } = await renderSignIn();

    await submitSignIn(' Ann＠Example。com ');

    expect(server.getRequests('logIn')[0].body.email).toBe('ann@example.com');
  });

  test('shows a wrong password under its field', async () => {
    await renderSignIn();

    await submitSignIn('ann@example.com', 'not the password');

    expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
  });

  test('keeps the typed text when offline', async () => {
    const { server } = await renderSignIn();
    server.setOffline(true);

    await submitSignIn();

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse battery');
  });

  test('submits with the return key of the password field', async () => {
    await renderSignIn();
    fillFields({ Email: 'ann@example.com', Password: FAKE_PASSWORD });

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');

    expect(await screen.findByText('Signed in as Ann Lee')).toBeOnTheScreen();
  });

  test('reveals the password on request', async () => {
    await renderSignIn();

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('with Google', () => {
  test('is hidden without a client id', async () => {
    await renderSignIn({ googleSignIn: null });

    expect(screen.queryByText('Continue with Google')).toBeNull();
  });

  test('signs in and returns to the calling screen', async () => {
    await renderSignIn({ googleSignIn: async () => 'ann@example.com' });

    await pressButton('Continue with Google');

    await waitFor(() => expect(screen).toHavePathname('/profile'));
  });

  test('links the terms, since it can create an account', async () => {
    await renderSignIn({ googleSignIn: async () => null });

    await userEvent.press(screen.getByRole('link', { name: 'Terms of use' }));

    expect(screen).toHavePathname('/legal/terms');
  });

  test('sends nothing when the user cancels', async () => {
    const { server } = await renderSignIn({ googleSignIn: async () => null });

    await pressButton('Continue with Google');

    expect(server.getRequests('logInWithGoogle')).toEqual([]);
  });

  test('explains a failure of the Google prompt', async () => {
    await renderSignIn({ googleSignIn: () => Promise.reject(new Error('invalid_client')) });

    await pressButton('Continue with Google');

    expect(await screen.findByText(/Google couldn’t confirm your account/)).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  async function requestResetCode() {
    fillFields({ Email: 'ann@example.com' });
    await pressButton('Forgot password?');
    await pressButton('Send code');
  }

  test('signs in and returns to the screen before Sign in', async () => {
    await renderSignIn();
    await requestResetCode();
    await screen.findByText('Check your email');

    fillFields({ '6-digit code': FAKE_CODE, 'New password': 'a new long password' });
    await pressButton('Save password');

    await waitFor(() => expect(screen).toHavePathname('/profile'));
    expect(screen.getByText('ann@example.com')).toBeOnTheScreen();
  });

  test('stays on the email step during a mail outage', async () => {
    const { server } = await renderSignIn();
    server.failNextRequest('sendPasswordResetCode', 503, 'mail_unavailable');

    await requestResetCode();

    expect(await screen.findByText(/We couldn’t send the email/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
  });

  test('asks for the code when one was sent within the cooldown', async () => {
    const { server } = await renderSignIn();
    server.failNextRequest('sendPasswordResetCode', 429, 'rate_limited', { retryAfterSec: 40 });

    await requestResetCode();

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  });
});
