import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '../fakeServer/createFakeServer';
import { accountHandlers } from '../fakeServer/routes/accounts';
import { renderApp } from '../renderApp';
import { fillFields, pressButton } from '../userActions';

async function submitSignUp(server = createFakeServer(), fields = {}) {
  await renderApp({ server, url: '/profile' });
  await pressButton('Create account');
  fillFields({
    'Display name': 'Ann Lee',
    Email: 'ann@example.com',
    Password: 'correct horse battery',
    ...fields,
  });
  await pressButton('Create account');
}

async function renderVerification() {
  const server = createFakeServer();
  const user = server.insertUser({ emailVerified: false });
  await renderApp({ server, user, url: '/profile' });
  await pressButton('Verify');
  return server;
}

describe('Sign up', () => {
  test.each([
    ['Display name', '   ', 'Enter a name.'],
    ['Display name', 'n'.repeat(41), 'Use at most 40 characters.'],
    ['Email', 'ann@example', 'That doesn’t look like an email address.'],
    ['Password', 'seven77', 'Use at least 8 characters.'],
  ])('refuses the %s "%s" without a request', async (label, text, message) => {
    const server = createFakeServer();

    await submitSignUp(server, { [label]: text });

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(server.getRequests('signUp')).toEqual([]);
  });

  test('carries a taken email over to Sign in', async () => {
    const server = createFakeServer();
    server.insertUser({ email: 'ann@example.com' });
    await submitSignUp(server);
    await screen.findByText('That email already has an account. Sign in instead.');

    await pressButton('Sign in');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('ann@example.com');
  });

  test('starts the Resend cooldown', async () => {
    await submitSignUp();

    expect(await screen.findByRole('button', { name: /^Resend in \d+ s$/ })).toBeDisabled();
  });

  test('leaves Resend usable when the first code was not sent', async () => {
    const server = createFakeServer();
    server.handlers.signUp = (request) => ({
      ...accountHandlers.signUp(request),
      isCodeSent: false,
    });

    await submitSignUp(server);

    expect(await screen.findByText('We couldn’t send your code')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
  });

  test('returns to the calling screen after a pasted code with spaces', async () => {
    await submitSignUp();
    await screen.findByText('Check your email');

    fillFields({ '6-digit code': ' 482 913 ' });
    await pressButton('I’ve verified');

    await waitFor(() => expect(screen).toHavePathname('/profile'));
    expect(screen.queryByText('Verify your email to publish')).toBeNull();
  });
});

describe('verification', () => {
  test('shows a wrong code under its field', async () => {
    await renderVerification();

    fillFields({ '6-digit code': '000000' });
    await pressButton('I’ve verified');

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
  });

  test('accepts an empty code for an account verified on another phone', async () => {
    const server = await renderVerification();
    server.state.accounts[0].user.emailVerified = true;

    await pressButton('I’ve verified');

    expect(await screen.findByText('Email verified')).toBeOnTheScreen();
  });

  test('asks for the code when it is empty and the account is unverified', async () => {
    await renderVerification();

    await pressButton('I’ve verified');

    expect(await screen.findByText(/Not verified yet/)).toBeOnTheScreen();
  });

  test('counts down after Resend', async () => {
    await renderVerification();

    await pressButton('Resend code');

    expect(await screen.findByRole('button', { name: /^Resend in [56]\d s$/ })).toBeDisabled();
  });

  test('counts down from the cooldown that the server reports', async () => {
    const server = await renderVerification();
    server.failNextRequest('sendVerificationCode', 429, 'rate_limited', { retryAfterSec: 29 });

    await pressButton('Resend code');

    expect(await screen.findByRole('button', { name: /^Resend in 2\d s$/ })).toBeDisabled();
  });

  test('leaves Resend usable during a mail outage', async () => {
    const server = await renderVerification();
    server.failNextRequest('sendVerificationCode', 503, 'mail_unavailable');

    await pressButton('Resend code');

    expect(await screen.findByText(/We couldn’t send the email/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
  });
});
