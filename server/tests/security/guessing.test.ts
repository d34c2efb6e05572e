import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { getWrongCode, logIn, signUp } from '../support/accounts.js';
import { insertPost, insertUser } from '../support/factories.js';
import { lookUpPhrase, publishItem } from '../support/items.js';
import { countOutcomes, createClient, sendInParallel } from '../support/requests.js';
import { createTestServer } from '../support/testServer.js';

const PHRASE = 'blue river seven';

async function createTwoInstances() {
  const server = await createTestServer();
  const instances = [server, await server.startInstance()];
  return { server, getInstance: (index) => instances[index % 2] };
}

test.each([
  [10, 'no device id', () => ({})],
  [10, 'one device id', () => ({ 'X-Device-Id': '00000000-0000-4000-8000-000000000001' })],
  [60, 'rotating device ids', () => ({ 'X-Device-Id': randomUUID() })],
  [
    60,
    'rotating device ids and addresses of one IPv6 /56',
    (index) => ({
      'X-Device-Id': randomUUID(),
      'X-Forwarded-For': `2001:db8:0:${(0x100 + index).toString(16)}::${index}`,
    }),
  ],
  [
    10,
    "forged addresses before the trusted proxy's entry",
    (index) => ({ 'X-Forwarded-For': `198.51.100.${index}, 203.0.113.1` }),
  ],
  [
    10,
    'a proxy that appends the source port',
    (index) => ({ 'X-Forwarded-For': `203.0.113.1:${40_000 + index}` }),
  ],
])('two instances evaluate %i of 200 parallel misses with %s', async (limit, _name, getHeaders) => {
  const { getInstance } = await createTwoInstances();

  const responses = await sendInParallel(200, (index) =>
    lookUpPhrase(getInstance(index), `wrong guess ${index}`).set(getHeaders(index)),
  );

  expect(countOutcomes(responses)).toEqual({ not_found: limit, rate_limited: 200 - limit });
});

test('two instances answer "phrase taken" 10 times, whichever account asks', async () => {
  const { server, getInstance } = await createTwoInstances();
  await insertPost(server, { phrase: PHRASE });
  const users = await sendInParallel(50, () => insertUser(server));

  const responses = await sendInParallel(50, (index) =>
    publishItem(getInstance(index), users[index], { phrase: PHRASE }),
  );

  expect(countOutcomes(responses)).toEqual({ phrase_taken: 10, rate_limited: 40 });
});

test('a publish that fails for another reason does not reveal that its phrase is taken', async () => {
  const server = await createTestServer();
  const { owner } = await insertPost(server, { phrase: PHRASE });
  const invalidFields = [
    { lifetimeHours: 1000 },
    { segments: [{ type: 'pdf', mediaId: randomUUID() }] },
    { kind: 'board', listing: { category: 'art', language: 'en' } },
  ];

  const responses = await Promise.all(
    invalidFields.map((fields) => publishItem(server, owner, { phrase: PHRASE, ...fields })),
  );

  expect(responses.map(({ body }) => body.code)).toEqual([
    'invalid_expiry',
    'media_unavailable',
    'board_not_listable',
  ]);
});

test('40 devices on one address, each with one typo, all get in', async () => {
  const { server, getInstance } = await createTwoInstances();
  await insertPost(server, { phrase: PHRASE });

  const responses = await sendInParallel(40, async (index) => {
    const headers = { 'X-Device-Id': randomUUID() };
    await lookUpPhrase(getInstance(index), 'blue rivre seven').set(headers).expect(404);
    return lookUpPhrase(getInstance(index), PHRASE).set(headers);
  });

  expect(countOutcomes(responses)).toEqual({ 200: 40 });
});

test('two instances evaluate 5 of 100 parallel guesses at one code', async () => {
  const { server, getInstance } = await createTwoInstances();
  const { body: session } = await signUp(server);

  const responses = await sendInParallel(100, (index) =>
    createClient(getInstance(index), session)
      .post('/auth/verify/check')
      .send({ code: getWrongCode(server) }),
  );

  expect(countOutcomes(responses)).toEqual({ invalid_code: 5, code_expired: 95 });
});

test('two instances answer 10 of 30 parallel wrong passwords', async () => {
  const { server, getInstance } = await createTwoInstances();
  await signUp(server);

  const responses = await sendInParallel(30, (index) =>
    logIn(getInstance(index), { password: `guess ${index}` }),
  );

  expect(countOutcomes(responses)).toEqual({ invalid_credentials: 10, rate_limited: 20 });
});
