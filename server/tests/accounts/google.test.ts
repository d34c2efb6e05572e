import { expect, test } from 'vitest';

import { createJpeg } from '../fixtures/images.js';
import { getMe, insertPasswordUser, logIn, signUp } from '../support/accounts.js';
import { insertUser } from '../support/factories.js';
import { createLocalGoogleVerifier, signIdToken } from '../support/googleKeyServer.js';
import { uploadFile } from '../support/media.js';
import { createClient, sendInParallel } from '../support/requests.js';
import { createTestServer } from '../support/testServer.js';

async function createGoogleServer(keyServerOptions = {}) {
  return createTestServer({ googleVerifier: await createLocalGoogleVerifier(keyServerOptions) });
}

async function logInWithGoogle(server, claims = {}) {
  const idToken = await signIdToken(claims);
  return createClient(server).post('/auth/google').send({ idToken, language: 'zh' });
}

test('creates a verified user without a password', async () => {
  const server = await createGoogleServer();

  const { body: session } = await logInWithGoogle(server);

  expect((await getMe(server, session)).body).toMatchObject({
    email: 'ann@gmail.com',
    emailVerified: true,
    displayName: 'Ann Lee',
    language: 'zh',
    hasPassword: false,
  });
});

test.each([
  [undefined, 'ann'],
  ['😀'.repeat(41), '😀'.repeat(40)],
])('derives a valid display name from the name %j', async (name, expected) => {
  const server = await createGoogleServer();

  const response = await logInWithGoogle(server, { name });

  expect(response.body.user.displayName).toBe(expected);
});

test('identifies a user by subject after their Google email changes', async () => {
  const server = await createGoogleServer();
  const user = await insertUser(server, { googleSubject: '1001', email: 'ann@gmail.com' });

  const response = await logInWithGoogle(server, { email: 'ann.lee@gmail.com' });

  expect(response.body.user.id).toBe(user.id);
});

test('gives parallel first sign-ins one account', async () => {
  const server = await createGoogleServer();

  const responses = await sendInParallel(10, () => logInWithGoogle(server));

  expect(new Set(responses.map(({ body }) => body.user.id)).size).toBe(1);
});

test('links a verified account and keeps its password', async () => {
  const server = await createGoogleServer();
  const user = await insertPasswordUser(server, { email: 'ann@gmail.com' });

  const response = await logInWithGoogle(server);

  expect(response.body.user).toMatchObject({ id: user.id, hasPassword: true });
});

test('locks out whoever registered the email first and never verified it', async () => {
  const server = await createGoogleServer();
  const { body: earlierSession } = await signUp(server, { email: 'ann@gmail.com' });

  const response = await logInWithGoogle(server);

  expect(response.body.user).toMatchObject({ emailVerified: true, displayName: 'Ann Lee' });
  expect((await getMe(server, earlierSession)).status).toBe(401);
  expect((await logIn(server, { email: 'ann@gmail.com' })).status).toBe(401);
});

test('drops the avatar of whoever registered the email first and never verified it', async () => {
  const server = await createGoogleServer();
  const earlierUser = await insertUser(server, { email: 'ann@gmail.com', emailVerified: false });
  await uploadFile(server, earlierUser, await createJpeg(), { route: '/me/avatar' }).expect(200);

  const response = await logInWithGoogle(server);

  expect(response.body.user.avatarUrl).toBeNull();
});

test('does not link an email that Google does not host', async () => {
  const server = await createGoogleServer();
  await insertUser(server, { email: 'ann@example.com' });

  const response = await logInWithGoogle(server, { email: 'ann@example.com' });

  expect(response.body.code).toBe('email_taken');
});

test('does not link an account that belongs to another Google subject', async () => {
  const server = await createGoogleServer();
  await insertUser(server, { email: 'ann@example.com', googleSubject: '2002' });

  const response = await logInWithGoogle(server, { email: 'ann@example.com', hd: 'example.com' });

  expect(response.body.code).toBe('email_taken');
});

test('asks a new user to verify an email that Google does not host', async () => {
  const server = await createGoogleServer();

  const response = await logInWithGoogle(server, { email: 'ann@example.com' });

  expect(response.body.user.emailVerified).toBe(false);
  expect(server.mailer.messages).toMatchObject([{ to: 'ann@example.com' }]);
});

test('unlinks Google when the owner of an unverified email resets the password', async () => {
  const server = await createGoogleServer();
  const email = 'ann@example.com';
  await logInWithGoogle(server, { email });
  await createClient(server).post('/auth/password/forgot').send({ email });

  await createClient(server)
    .post('/auth/password/reset')
    .send({ email, code: server.mailer.getLatestCode(email), password: 'battery staple' });

  expect((await logInWithGoogle(server, { email })).body.code).toBe('email_taken');
});

test('refuses a suspended user', async () => {
  const server = await createGoogleServer();
  await insertUser(server, { googleSubject: '1001', suspendedAt: new Date('2029-12-01') });

  const response = await logInWithGoogle(server);

  expect(response.body.code).toBe('account_suspended');
});

test('answers an invalid token with invalid_google_token', async () => {
  const server = await createGoogleServer();

  const response = await logInWithGoogle(server, { aud: 'other-client' });

  expect(response.body.code).toBe('invalid_google_token');
});

test('answers a key server outage with 503', async () => {
  const server = await createGoogleServer({ status: 500 });

  const response = await logInWithGoogle(server);

  expect(response.status).toBe(503);
});
