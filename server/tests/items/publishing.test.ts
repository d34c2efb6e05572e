import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { items } from '../../src/models/items.js';
import { listings } from '../../src/models/listings.js';
import { insertPost, insertUser } from '../support/factories.js';
import { countStatuses, getItemWithToken, lookUpPhrase, publishItem } from '../support/items.js';
import { createTestServer } from '../support/testServer.js';

const LISTING = { category: 'food', language: 'zh' };

test('returns the published item', async () => {
  const server = await createTestServer({ now: '2030-01-01T00:00:00Z' });
  const user = await insertUser(server);

  const response = await publishItem(server, user, {
    title: ' Trip notes ',
    lifetimeHours: 4,
  }).expect(201);

  expect(response.body).toEqual({
    id: expect.any(String),
    kind: 'post',
    title: 'Trip notes',
    version: 1,
    createdAt: '2030-01-01T00:00:00.000Z',
    originalCreatedAt: '2030-01-01T00:00:00.000Z',
    updatedAt: '2030-01-01T00:00:00.000Z',
    expiresAt: '2030-01-01T04:00:00.000Z',
    author: { id: user.id, displayName: 'Ann', avatarUrl: null },
    segments: [{ id: expect.any(String), position: 0, type: 'text', text: 'Hello' }],
    itemToken: expect.stringMatching(/^[0-9a-f]{32}$/),
    commentsEnabled: true,
    voteCount: 0,
    commentCount: 0,
    hasVoted: false,
    isListed: false,
  });
});

test('stores only the first two characters of the phrase', async () => {
  const server = await createTestServer();

  await publishItem(server, await insertUser(server), { phrase: 'Marker river seven' });

  const rows = await server.db.select().from(items);
  expect([rows[0].phraseHint, /marker/i.test(JSON.stringify(rows))]).toEqual(['ma', false]);
});

test('refuses an unverified user', async () => {
  const server = await createTestServer();

  const response = await publishItem(server, await insertUser(server, { emailVerified: false }));

  expect([response.status, response.body.code]).toEqual([403, 'email_not_verified']);
});

test('refuses the phrase of a live item, however it is typed', async () => {
  const server = await createTestServer();
  await insertPost(server, { phrase: 'blue river seven' });

  const response = await publishItem(server, await insertUser(server), {
    phrase: 'Blue River Seven.',
  });

  expect([response.status, response.body.code]).toEqual([409, 'phrase_taken']);
});

test('lets one of 20 parallel publishes of a phrase win', async () => {
  const server = await createTestServer();
  const user = await insertUser(server);

  const counts = await countStatuses(20, () =>
    publishItem(server, user).set('X-Device-Id', randomUUID()),
  );

  expect(counts).toEqual({ 201: 1, 409: 19 });
});

test.each([
  ['an expired', { expiresAt: '2030-01-01T00:00:00Z' }],
  ['a removed', { status: 'removed' }],
])('reuses the phrase of %s item before cleanup', async (_name, overrides) => {
  const server = await createTestServer({ now: '2030-01-01T00:00:00Z' });
  await insertPost(server, { phrase: 'blue river seven', ...overrides });

  await publishItem(server, await insertUser(server), { title: 'Second' });

  expect((await lookUpPhrase(server, 'blue river seven')).body.title).toBe('Second');
});

test("an old token does not open a stranger's item that reuses the phrase", async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server, { phrase: 'blue river seven' });
  server.clock.advanceTime({ hours: 24 });
  const { body: newItem } = await publishItem(server, await insertUser(server)).expect(201);

  const counts = await countStatuses(2, (index) =>
    getItemWithToken(server, { id: [post, newItem][index].id, itemToken: post.itemToken }),
  );

  expect(counts).toEqual({ 404: 2 });
});

test('returns one item to 20 parallel retries', async () => {
  const server = await createTestServer();
  const user = await insertUser(server);
  const key = randomUUID();

  const counts = await countStatuses(20, () =>
    publishItem(server, user, { listing: LISTING }).set('Idempotency-Key', key),
  );

  expect([counts, await server.db.$count(items)]).toEqual([{ 201: 20 }, 1]);
});

test('returns the item to a retry whose custom expiry has become too near', async () => {
  const server = await createTestServer({ now: '2030-01-01T00:00:00Z' });
  const user = await insertUser(server);
  const key = randomUUID();
  const expiry = { lifetimeHours: undefined, expiresAt: '2030-01-01T01:00:00Z' };
  const first = await publishItem(server, user, expiry).set('Idempotency-Key', key).expect(201);
  server.clock.advanceTime({ minutes: 5 });

  const retry = await publishItem(server, user, expiry).set('Idempotency-Key', key);

  expect(retry.body).toEqual(first.body);
});

test("does not replay another user's idempotency key", async () => {
  const server = await createTestServer();
  const idempotencyKey = randomUUID();
  await insertPost(server, { phrase: 'blue river seven', idempotencyKey });

  const response = await publishItem(server, await insertUser(server)).set(
    'Idempotency-Key',
    idempotencyKey,
  );

  expect(response.body.code).toBe('phrase_taken');
});

test('a key reused with another phrase returns an item that this phrase opens', async () => {
  const server = await createTestServer();
  const idempotencyKey = randomUUID();
  const { owner } = await insertPost(server, { phrase: 'first phrase here', idempotencyKey });

  const response = await publishItem(server, owner)
    .set('Idempotency-Key', idempotencyKey)
    .expect(201);

  expect((await lookUpPhrase(server, 'blue river seven')).body.id).toBe(response.body.id);
});

test.each([
  ['2030-01-01T00:59:59.999Z', 400],
  ['2030-01-01T01:00:00Z', 201],
  ['2030-01-08T08:00:00+08:00', 201],
  ['2030-01-08T00:00:00.001Z', 400],
])('answers the custom expiry %s with %i', async (expiresAt, expectedStatus) => {
  const server = await createTestServer({ now: '2030-01-01T00:00:00Z' });

  const response = await publishItem(server, await insertUser(server), {
    lifetimeHours: undefined,
    expiresAt,
  });

  expect(response.status).toBe(expectedStatus);
});

test('submits a Post for review when a listing is requested', async () => {
  const server = await createTestServer();

  await publishItem(server, await insertUser(server), { listing: LISTING });

  expect(await server.db.select().from(listings)).toMatchObject([
    { state: 'pending', category: 'food', language: 'zh' },
  ]);
});

test('refuses a listing for a Board', async () => {
  const server = await createTestServer();

  const response = await publishItem(server, await insertUser(server), {
    kind: 'board',
    listing: LISTING,
  });

  expect([response.status, response.body.code]).toEqual([409, 'board_not_listable']);
});
