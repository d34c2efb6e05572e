import { expect, test } from 'vitest';

import { votes } from '../../src/models/votes.js';
import { insertListing, insertPost, insertUser } from '../support/factories.js';
import { lookUpPhrase, publishItem } from '../support/items.js';
import { createTestServer } from '../support/testServer.js';

test.each([
  ['blue river seven', ' Blue  River seven '],
  ['blue river seven', 'blue river seven.'],
  ['blue river seven', 'ｂｌｕｅ　ｒｉｖｅｒ　ｓｅｖｅｎ'],
  ["mum's big day", 'Mum’s big day'],
  ['caf\u00E9 au lait', 'cafe\u0301 au lait'],
  ['蓝色 河流 七号', '蓝色河流七号'],
])('an item published as "%s" opens with "%s"', async (publishedPhrase, typedPhrase) => {
  const server = await createTestServer();
  await publishItem(server, await insertUser(server), { phrase: publishedPhrase });

  const response = await lookUpPhrase(server, typedPhrase);

  expect(response.body.title).toBe('Trip notes');
});

test('returns the item that publishing returned', async () => {
  const server = await createTestServer();
  const published = await publishItem(server, await insertUser(server)).expect(201);

  const response = await lookUpPhrase(server, 'blue river seven');

  expect(response.body).toEqual(published.body);
});

test('forbids caching the response', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server);

  const response = await lookUpPhrase(server, post.phrase);

  expect(response.headers['cache-control']).toBe('no-store');
});

test('opens an item one millisecond before its expiry', async () => {
  const server = await createTestServer({ now: '2030-01-01T23:59:59.999Z' });
  const { post } = await insertPost(server, { expiresAt: '2030-01-02T00:00:00Z' });

  const response = await lookUpPhrase(server, post.phrase);

  expect(response.status).toBe(200);
});

test.each([
  ['an unknown phrase', { phrase: 'another phrase entirely' }],
  ['an item at its expiry', { expiresAt: '2030-01-01T00:00:00Z' }],
  ['a removed item', { status: 'removed' }],
])('gives the same 404 for %s', async (_name, overrides) => {
  const server = await createTestServer({ now: '2030-01-01T00:00:00Z' });
  await insertPost(server, { phrase: 'blue river seven', ...overrides });

  const response = await lookUpPhrase(server, 'blue river seven');

  expect([response.status, response.body]).toEqual([
    404,
    { code: 'not_found', message: 'no live item matches the request' },
  ]);
});

test('treats an invalid bearer token as signed out', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server);

  const response = await lookUpPhrase(server, post.phrase).auth('invalid', { type: 'bearer' });

  expect(response.status).toBe(200);
});

test("reports the caller's own vote", async () => {
  const server = await createTestServer();
  const { owner, post } = await insertPost(server);
  await server.db.insert(votes).values({ itemId: post.id, userId: owner.id });

  const response = await lookUpPhrase(server, post.phrase).auth(owner.token, { type: 'bearer' });

  expect(response.body).toMatchObject({ voteCount: 1, hasVoted: true });
});

test('reports that an item is on Discover', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server);
  await insertListing(server, post.id, { state: 'approved' });

  const response = await lookUpPhrase(server, post.phrase);

  expect(response.body.isListed).toBe(true);
});
