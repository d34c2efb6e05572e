import { expect, test } from 'vitest';

import { verifyPassword } from '../../src/services/passwords.js';
import {
  EMAIL,
  getMe,
  getWrongCode,
  insertPasswordUser,
  logIn,
  PASSWORD,
  signUp,
} from '../support/accounts.js';
import { countOutcomes, createClient, sendInParallel } from '../support/requests.js';
import { createTestServer } from '../support/testServer.js';

const NEW_PASSWORD = 'battery staple';

function requestResetCode(server, email = EMAIL) {
  return createClient(server).post('/auth/password/forgot').send({ email });
}

function resetPassword(server, code = server.mailer.getLatestCode(EMAIL)) {
  return createClient(server)
    .post('/auth/password/reset')
    .send({ email: EMAIL, code, password: NEW_PASSWORD });
}

function changePassword(server, user, currentPassword = PASSWORD) {
  return createClient(server, user)
    .post('/auth/password/change')
    .send({ currentPassword, password: NEW_PASSWORD });
}

async function createUserWithResetCode(overrides = {}) {
  const server = await createTestServer();
  const user = await insertPasswordUser(server, overrides);
  await requestResetCode(server).expect(204);
  return { server, user };
}

test('verifies a stored password hash', async () => {
  const passwordHash =
    '$argon2id$v=19$m=19456,t=2,p=1$LbfZWNaX3R9z+v7r743yaQ$cHqVDIhh+XdXB7cEufpphaJaTMIvrQQM6wmVdmSusFk';

  const isCorrect = await verifyPassword('cafe\u0301 １２３４', passwordHash);

  expect(isCorrect).toBe(true);
});

test('a reset replaces the password', async () => {
  const { server } = await createUserWithResetCode();

  await resetPassword(server).expect(200);

  expect((await logIn(server)).status).toBe(401);
  expect((await logIn(server, { password: NEW_PASSWORD })).status).toBe(200);
});

test('a reset ends every session but the one that it starts', async () => {
  const { server, user } = await createUserWithResetCode();

  const { body: session } = await resetPassword(server);

  expect((await getMe(server, user)).status).toBe(401);
  expect((await getMe(server, session)).status).toBe(200);
});

test('no sign-in with the old password outlives a concurrent reset', async () => {
  const { server } = await createUserWithResetCode();

  const [, logIns] = await Promise.all([
    resetPassword(server).expect(200),
    sendInParallel(10, () => logIn(server)),
  ]);

  const responses = await Promise.all(logIns.map(({ body }) => getMe(server, body)));
  expect(countOutcomes(responses)).toEqual({ unauthorized: 10 });
});

test('a reset verifies the email', async () => {
  const { server } = await createUserWithResetCode({ emailVerified: false });

  const response = await resetPassword(server);

  expect(response.body.user.emailVerified).toBe(true);
});

test('a reset code works once', async () => {
  const { server } = await createUserWithResetCode();

  const responses = await sendInParallel(5, () => resetPassword(server));

  expect(countOutcomes(responses)).toEqual({ 200: 1, code_expired: 4 });
});

test('evaluates 5 of 100 parallel guesses at a reset code', async () => {
  const { server } = await createUserWithResetCode();

  const responses = await sendInParallel(100, () => resetPassword(server, getWrongCode(server)));

  expect(countOutcomes(responses)).toEqual({ invalid_code: 5, code_expired: 95 });
});

test('a verification code does not reset the password', async () => {
  const server = await createTestServer();
  await signUp(server);

  const response = await resetPassword(server);

  expect(response.body.code).toBe('code_expired');
});

test('a reset does not sign a suspended user in', async () => {
  const { server } = await createUserWithResetCode({ suspendedAt: new Date('2029-12-01') });

  const response = await resetPassword(server);

  expect(response.body.code).toBe('account_suspended');
});

test("mails the reset code in the user's language", async () => {
  const server = await createTestServer();
  await insertPasswordUser(server, { language: 'zh' });

  await requestResetCode(server);

  expect(server.mailer.messages[0].subject).toBe('重置你的 Sayso 密码');
});

test('accepts a reset request for an unknown email and mails nothing', async () => {
  const server = await createTestServer();

  const response = await requestResetCode(server);

  expect(response.status).toBe(204);
  expect(server.mailer.messages).toEqual([]);
});

test.each([EMAIL, 'unknown@example.com'])('limits reset requests for %s alike', async (email) => {
  const server = await createTestServer();
  await insertPasswordUser(server);

  const responses = await sendInParallel(2, () => requestResetCode(server, email));

  expect(countOutcomes(responses)).toEqual({ 204: 1, rate_limited: 1 });
});

test('a change replaces the password', async () => {
  const server = await createTestServer();
  const user = await insertPasswordUser(server);

  await changePassword(server, user).expect(204);

  expect((await logIn(server)).status).toBe(401);
  expect((await logIn(server, { password: NEW_PASSWORD })).status).toBe(200);
});

test("a change ends every session but the caller's", async () => {
  const server = await createTestServer();
  const user = await insertPasswordUser(server);
  const { body: otherSession } = await logIn(server);

  await changePassword(server, user);

  expect((await getMe(server, otherSession)).status).toBe(401);
  expect((await getMe(server, user)).status).toBe(200);
});

test('a change answers 10 wrong current passwords', async () => {
  const server = await createTestServer();
  const user = await insertPasswordUser(server);

  const responses = await sendInParallel(12, () => changePassword(server, user, 'wrong password'));

  expect(countOutcomes(responses)).toEqual({ incorrect_password: 10, rate_limited: 2 });
});
