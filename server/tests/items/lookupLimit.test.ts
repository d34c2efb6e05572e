import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';

import { runTransaction } from '../../src/db/transaction.js';
import { countPhraseFailure, describePhraseAttempt } from '../../src/services/phraseLimit.js';
import { insertPost, insertUser } from '../support/factories.js';
import { countStatuses, lookUpPhrase, publishItem } from '../support/items.js';
import { createTestServer } from '../support/testServer.js';

function sendWrongGuesses(server, count, getHeaders = (_index) => ({})) {
  return countStatuses(count, (index) =>
    lookUpPhrase(server, `wrong guess ${index}`).set(getHeaders(index)),
  );
}

function createDeviceHeaders() {
  return { 'X-Device-Id': randomUUID() };
}

test('evaluates exactly 10 of 200 parallel wrong guesses', async () => {
  const server = await createTestServer();

  const counts = await sendWrongGuesses(server, 200);

  expect(counts).toEqual({ 404: 10, 429: 190 });
});

test('answers all of 200 parallel correct lookups', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server);

  const counts = await countStatuses(200, () => lookUpPhrase(server, post.phrase));

  expect(counts).toEqual({ 200: 200 });
});

test('refuses a correct phrase for 60 seconds after the tenth failure', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server);
  await sendWrongGuesses(server, 9);
  server.clock.advanceTime({ seconds: 50 });
  await sendWrongGuesses(server, 1);

  const response = await lookUpPhrase(server, post.phrase);

  expect([response.status, response.headers['retry-after']]).toEqual([429, '60']);
});

test('a correct guess cannot overtake a tenth failure that is still being counted', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server);
  await sendWrongGuesses(server, 9);
  const attempt = describePhraseAttempt(
    { network: '127.0.0.1', deviceId: undefined },
    server.clock.now(),
  );

  const { lookup } = await runTransaction(server.db, async (transaction) => {
    await countPhraseFailure(transaction, attempt);
    const pendingLookup = lookUpPhrase(server, post.phrase).then((response) => response);
    const findWaiter = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;
    await vi.waitUntil(async () => (await server.db.execute(findWaiter)).rowCount, 20_000);
    return { lookup: pendingLookup };
  });

  expect((await lookup).status).toBe(429);
});

test('refused attempts do not prolong the cooldown', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server);
  await sendWrongGuesses(server, 10);
  server.clock.advanceTime({ seconds: 59 });
  await sendWrongGuesses(server, 5);
  server.clock.advanceTime({ seconds: 1 });

  const response = await lookUpPhrase(server, post.phrase);

  expect(response.status).toBe(200);
});

test('forgets failures after a minute', async () => {
  const server = await createTestServer();
  await sendWrongGuesses(server, 9);
  server.clock.advanceTime({ seconds: 60 });

  const counts = await sendWrongGuesses(server, 11);

  expect(counts).toEqual({ 404: 10, 429: 1 });
});

test('a success neither counts nor resets the count', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server);
  await sendWrongGuesses(server, 9);
  await lookUpPhrase(server, post.phrase).expect(200);

  const counts = await sendWrongGuesses(server, 3);

  expect(counts).toEqual({ 404: 1, 429: 2 });
});

test("one device's cooldown does not affect another on its network", async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server);
  const deviceHeaders = createDeviceHeaders();
  await sendWrongGuesses(server, 100, () => deviceHeaders);

  const response = await lookUpPhrase(server, post.phrase).set(createDeviceHeaders());

  expect(response.status).toBe(200);
});

test('limits a network to 60 failures when device ids rotate', async () => {
  const server = await createTestServer();

  const counts = await sendWrongGuesses(server, 100, createDeviceHeaders);

  expect(counts).toEqual({ 404: 60, 429: 40 });
});

test('blocks a network until its 6-minute window ends', async () => {
  const server = await createTestServer();
  await sendWrongGuesses(server, 60, createDeviceHeaders);
  server.clock.advanceTime({ seconds: 100 });

  const response = await lookUpPhrase(server, 'any phrase').set(createDeviceHeaders());

  expect(response.headers['retry-after']).toBe('260');
});

test.each([
  [
    'addresses in one IPv6 /56 together',
    (index) => `2001:db8:0:1${index + 10}::${index}`,
    { 404: 10, 429: 10 },
  ],
  ['IPv6 /56 prefixes separately', (index) => `2001:db8:0:${index + 1}00::1`, { 404: 20 }],
  [
    'an IPv4 address and its IPv6 form together',
    (index) => (index % 2 ? '192.0.2.1' : '::ffff:192.0.2.1'),
    { 404: 10, 429: 10 },
  ],
  ['IPv4 addresses separately', (index) => `192.0.2.${index}`, { 404: 20 }],
])('counts %s', async (_name, getAddress, expected) => {
  const server = await createTestServer();

  const counts = await sendWrongGuesses(server, 20, (index) => ({
    'X-Forwarded-For': getAddress(index),
  }));

  expect(counts).toEqual(expected);
});

test('ignores X-Forwarded-For without a trusted proxy', async () => {
  const server = await createTestServer({ config: { trustProxy: 0 } });

  const counts = await sendWrongGuesses(server, 20, (index) => ({
    'X-Forwarded-For': `192.0.2.${index}`,
  }));

  expect(counts).toEqual({ 404: 10, 429: 10 });
});

test('counts "phrase taken" as a failure', async () => {
  const server = await createTestServer();
  const user = await insertUser(server);
  await insertPost(server, { phrase: 'blue river seven' });
  await sendWrongGuesses(server, 4);

  const counts = await countStatuses(20, () => publishItem(server, user));

  expect(counts).toEqual({ 409: 6, 429: 14 });
});

test('refuses to publish a free phrase during a cooldown', async () => {
  const server = await createTestServer();
  await sendWrongGuesses(server, 10);

  const response = await publishItem(server, await insertUser(server));

  expect(response.body.code).toBe('rate_limited');
});
