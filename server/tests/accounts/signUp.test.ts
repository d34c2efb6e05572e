import { decodeJwt } from 'jose';
import { expect, test } from 'vitest';

import { users } from '../../src/models/users.js';
import { getMe, logIn, signUp } from '../support/accounts.js';
import { countOutcomes, sendInParallel } from '../support/requests.js';
import { createTestServer } from '../support/testServer.js';

test('creates an unverified user and signs them in', async () => {
  const server = await createTestServer({ now: '2030-01-01T00:00:00Z' });

  const { body: session } = await signUp(server).expect(201);

  expect((await getMe(server, session)).body).toEqual({
    id: session.user.id,
    email: 'ann@example.com',
    emailVerified: false,
    displayName: 'Ann',
    avatarUrl: null,
    role: 'user',
    language: 'en',
    hasPassword: true,
    createdAt: '2030-01-01T00:00:00.000Z',
  });
});

test('issues a token that tells the app its role and expiry', async () => {
  const server = await createTestServer({ now: '2030-01-01T00:00:00Z' });

  const { body } = await signUp(server);

  expect(decodeJwt(body.token)).toMatchObject({ role: 'user', exp: 1_901_232_000 });
});

test('ignores a role and a verification flag in the body', async () => {
  const server = await createTestServer();

  const { body } = await signUp(server, { role: 'admin', emailVerified: true });

  expect(body.user).toMatchObject({ role: 'user', emailVerified: false });
});

test('stores the password as an Argon2id hash', async () => {
  const server = await createTestServer();

  await signUp(server);

  const [user] = await server.db.select().from(users);
  expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test.each([
  ['en', 'Verify your email for Sayso'],
  ['zh', '验证你的 Sayso 邮箱'],
])('mails the code in the language %s', async (language, subject) => {
  const server = await createTestServer();

  await signUp(server, { language });

  const html = expect.stringContaining(server.mailer.getLatestCode('ann@example.com'));
  expect(server.mailer.messages).toMatchObject([{ to: 'ann@example.com', subject, html }]);
});

test('treats emails that differ in case and surrounding spaces as one account', async () => {
  const server = await createTestServer();
  await signUp(server, { email: 'Ann@Example.com ' }).expect(201);

  const response = await signUp(server, { email: 'ann@example.com' });

  expect(response.body.code).toBe('email_taken');
});

test.each([
  ['full-width punctuation', 'ann＠example。com'],
  ['direction marks', '\u202aann@example.com\u202c'],
])('stores an email with %s in its plain form', async (_description, email) => {
  const server = await createTestServer();

  const response = await signUp(server, { email });

  expect(response.body.user.email).toBe('ann@example.com');
});

test('creates one account from parallel sign-ups with one email', async () => {
  const server = await createTestServer();

  const responses = await sendInParallel(10, () => signUp(server));

  expect(countOutcomes(responses)).toEqual({ 201: 1, email_taken: 9 });
});

test.each([
  ['email', 'ann'],
  ['email', 'ann@example.com,bob@example.com'],
  ['email', 'ann@example.com\r\nBcc: bob@example.com'],
  ['password', 'x'.repeat(7)],
  ['password', 'x'.repeat(129)],
  ['displayName', '  '],
  ['displayName', '\u200b\u3164'],
  ['displayName', 'x'.repeat(41)],
])('refuses the %s %j and names the field', async (field, value) => {
  const server = await createTestServer();

  const response = await signUp(server, { [field]: value });

  expect(response.body).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining(`body.${field}`),
  });
});

test('creates the account during a mail outage and says that no code was sent', async () => {
  const server = await createTestServer();
  server.mailer.isAvailable = false;

  const response = await signUp(server);

  expect(response.status).toBe(201);
  expect(response.body.isCodeSent).toBe(false);
});

test('lets a class of 40 on one network sign up and sign in at once', async () => {
  const server = await createTestServer();

  const responses = await sendInParallel(40, async (index) => {
    const email = `student${index}@example.com`;
    await signUp(server, { email });
    return logIn(server, { email });
  });

  expect(countOutcomes(responses)).toEqual({ 200: 40 });
  expect(server.mailer.messages).toHaveLength(40);
});

test('accepts 150 sign-ups from one network in 15 minutes', async () => {
  const server = await createTestServer();

  const responses = await sendInParallel(152, (index) =>
    signUp(server, { email: `user${index}@example.com` }),
  );

  expect(countOutcomes(responses)).toEqual({ 201: 150, rate_limited: 2 });
});
