import { decodeJwt, SignJWT } from 'jose';
import { expect, test } from 'vitest';

import { getMe, insertPasswordUser, logIn, signUp } from '../support/accounts.js';
import { countOutcomes, createClient, sendInParallel } from '../support/requests.js';
import { createTestServer } from '../support/testServer.js';

function guessPasswords(server, count, getAddress = () => '203.0.113.1') {
  return sendInParallel(count, (index) =>
    logIn(server, { password: `guess ${index}` }).set('X-Forwarded-For', getAddress(index)),
  );
}

test('signs in with the email in any case', async () => {
  const server = await createTestServer();
  await insertPasswordUser(server);

  const { body: session } = await logIn(server, { email: ' ANN@example.com' });

  expect((await getMe(server, session)).body.email).toBe('ann@example.com');
});

test('accepts a password whose accent another keyboard encodes differently', async () => {
  const server = await createTestServer();
  await signUp(server, { password: 'caf\u00e9 au lait' });

  const response = await logIn(server, { password: 'cafe\u0301 au lait' });

  expect(response.status).toBe(200);
});

test.each([
  ['a wrong password', {}, { password: 'wrong password' }],
  ['an unknown email', {}, { email: 'bob@example.com' }],
  ['an account without a password', { passwordHash: null }, {}],
])('answers %s with invalid_credentials', async (_description, user, credentials) => {
  const server = await createTestServer();
  await insertPasswordUser(server, user);

  const response = await logIn(server, credentials);

  expect(response.body.code).toBe('invalid_credentials');
});

test('answers 10 of 30 parallel wrong passwords', async () => {
  const server = await createTestServer();
  await insertPasswordUser(server);

  const responses = await guessPasswords(server, 30);

  expect(countOutcomes(responses)).toEqual({ invalid_credentials: 10, rate_limited: 20 });
});

test('answers 100 wrong passwords for one email across networks', async () => {
  const server = await createTestServer();
  await insertPasswordUser(server);

  const responses = await guessPasswords(server, 105, (index) => `203.0.113.${index}`);

  expect(countOutcomes(responses)).toEqual({ invalid_credentials: 100, rate_limited: 5 });
});

test('refuses the correct password after 10 failures and says for how long', async () => {
  const server = await createTestServer();
  await insertPasswordUser(server);
  await guessPasswords(server, 10);
  server.clock.advanceTime({ minutes: 5 });

  const response = await logIn(server).set('X-Forwarded-For', '203.0.113.1');

  expect(response.status).toBe(429);
  expect(response.headers['retry-after']).toBe('600');
});

test('accepts the correct password 15 minutes after the failures', async () => {
  const server = await createTestServer();
  await insertPasswordUser(server);
  await guessPasswords(server, 10);
  server.clock.advanceTime({ minutes: 15 });

  const response = await logIn(server).set('X-Forwarded-For', '203.0.113.1');

  expect(response.status).toBe(200);
});

test("lets the owner in after a stranger's failures on another network", async () => {
  const server = await createTestServer();
  await insertPasswordUser(server);
  await guessPasswords(server, 10);

  const response = await logIn(server).set('X-Forwarded-For', '198.51.100.1');

  expect(response.status).toBe(200);
});

test('does not count correct passwords as failures', async () => {
  const server = await createTestServer();
  await insertPasswordUser(server);

  const responses = await sendInParallel(20, () => logIn(server));

  expect(countOutcomes(responses)).toEqual({ 200: 20 });
});

test('refuses a token replayed after sign-out', async () => {
  const server = await createTestServer();
  const user = await insertPasswordUser(server);

  await createClient(server, user).post('/auth/logout').expect(204);

  expect((await getMe(server, user)).status).toBe(401);
});

test('keeps the sessions of other devices on sign-out', async () => {
  const server = await createTestServer();
  const user = await insertPasswordUser(server);
  const { body: otherSession } = await logIn(server);

  await createClient(server, user).post('/auth/logout');

  expect((await getMe(server, otherSession)).status).toBe(200);
});

test('refuses a token after 90 days', async () => {
  const server = await createTestServer();
  const user = await insertPasswordUser(server);

  server.clock.advanceTime({ days: 90 });

  expect((await getMe(server, user)).status).toBe(401);
});

test('refuses a token signed with another key', async () => {
  const server = await createTestServer();
  const user = await insertPasswordUser(server);

  const token = await new SignJWT(decodeJwt(user.token))
    .setProtectedHeader({ alg: 'HS256' })
    .sign(Buffer.alloc(32));

  expect((await getMe(server, { token })).status).toBe(401);
});
