import { expect, test } from 'vitest';

import { EMAIL, getWrongCode, signUp } from '../support/accounts.js';
import { countOutcomes, createClient, sendInParallel } from '../support/requests.js';
import { createTestServer } from '../support/testServer.js';

async function createUnverifiedUser() {
  const server = await createTestServer();
  const client = createClient(server, (await signUp(server)).body);
  return {
    server,
    code: server.mailer.getLatestCode(EMAIL),
    checkCode: (code) => client.post('/auth/verify/check').send({ code }),
    resendCode: () => client.post('/auth/verify/send'),
  };
}

test.each([
  ['as mailed', (code) => code],
  ['pasted with spaces', (code) => ` ${code.slice(0, 3)} ${code.slice(3)}\n`],
  ['in full-width digits', (code) => code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit])],
])('verifies the email with the code %s', async (_description, formatCode) => {
  const { code, checkCode } = await createUnverifiedUser();

  const response = await checkCode(formatCode(code));

  expect(response.body.emailVerified).toBe(true);
});

test('answers a repeated check with the verified user', async () => {
  const { code, checkCode } = await createUnverifiedUser();
  await checkCode(code);

  const response = await checkCode(code);

  expect(response.body.emailVerified).toBe(true);
});

test('answers parallel checks of the correct code with the verified user', async () => {
  const { code, checkCode } = await createUnverifiedUser();

  const responses = await sendInParallel(10, () => checkCode(code));

  expect(countOutcomes(responses)).toEqual({ 200: 10 });
});

test('refuses a code after 10 minutes', async () => {
  const { server, code, checkCode } = await createUnverifiedUser();
  server.clock.advanceTime({ minutes: 10 });

  const response = await checkCode(code);

  expect(response.body.code).toBe('code_expired');
});

test('evaluates 5 of 100 parallel guesses', async () => {
  const { server, checkCode } = await createUnverifiedUser();

  const responses = await sendInParallel(100, () => checkCode(getWrongCode(server)));

  expect(countOutcomes(responses)).toEqual({ invalid_code: 5, code_expired: 95 });
});

test.each([
  [4, 200],
  [5, 400],
])('answers the correct code after %i wrong ones with %i', async (failureCount, status) => {
  const { server, code, checkCode } = await createUnverifiedUser();
  await sendInParallel(failureCount, () => checkCode(getWrongCode(server)));

  const response = await checkCode(code);

  expect(response.status).toBe(status);
});

test('refuses a new correct code after 20 failures in a day', async () => {
  const { server, checkCode, resendCode } = await createUnverifiedUser();
  for (let codeIndex = 0; codeIndex < 4; codeIndex += 1) {
    await sendInParallel(5, () => checkCode(getWrongCode(server)));
    server.clock.advanceTime({ hours: 1 });
    await resendCode().expect(204);
  }

  const response = await checkCode(server.mailer.getLatestCode(EMAIL));

  expect(response.status).toBe(429);
  expect(response.headers['retry-after']).toBe('72000');
});

test('refuses a resend within 60 seconds and says for how long', async () => {
  const { server, resendCode } = await createUnverifiedUser();
  server.clock.advanceTime({ seconds: 45 });

  const response = await resendCode();

  expect(response.status).toBe(429);
  expect(response.headers['retry-after']).toBe('15');
});

test('sends one mail for parallel resends', async () => {
  const { server, resendCode } = await createUnverifiedUser();
  server.clock.advanceTime({ seconds: 60 });

  const responses = await sendInParallel(10, resendCode);

  expect(countOutcomes(responses)).toEqual({ 204: 1, rate_limited: 9 });
});

test('replaces the previous code on a resend', async () => {
  const { server, code, checkCode, resendCode } = await createUnverifiedUser();
  server.clock.advanceTime({ seconds: 60 });

  await resendCode();

  expect((await checkCode(code)).body.code).toBe('invalid_code');
});

test('sends at most 10 mails an hour to one email', async () => {
  const { server, resendCode } = await createUnverifiedUser();

  for (let minute = 1; minute <= 12; minute += 1) {
    server.clock.advanceTime({ minutes: 1 });
    await resendCode();
  }

  expect(server.mailer.messages).toHaveLength(10);
});

test('leaves resend usable after a mail outage', async () => {
  const { server, resendCode } = await createUnverifiedUser();
  server.clock.advanceTime({ seconds: 60 });
  server.mailer.isAvailable = false;
  const outageResponse = await resendCode();
  server.mailer.isAvailable = true;

  const response = await resendCode();

  expect([outageResponse.body.code, response.status]).toEqual(['mail_unavailable', 204]);
});

test('keeps the previous code when a resend fails', async () => {
  const { server, code, checkCode, resendCode } = await createUnverifiedUser();
  server.clock.advanceTime({ seconds: 60 });
  server.mailer.isAvailable = false;

  await resendCode().expect(503);

  expect((await checkCode(code)).status).toBe(200);
});
