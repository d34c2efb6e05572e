import request from 'supertest';
import { expect, test } from 'vitest';

import { reports } from '../../src/models/reports.js';
import { insertListing, insertPost, insertUser } from '../support/factories.js';
import { deleteItem, getItemWithToken, lookUpPhrase } from '../support/items.js';
import { createTestServer } from '../support/testServer.js';

function getItemAs(server, user, item) {
  return request(server.app).get(`/items/${item.id}`).auth(user.token, { type: 'bearer' });
}

test('a token holder reads the item and its token', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server, { itemToken: 'token' });

  const response = await getItemWithToken(server, post);

  expect(response.body).toMatchObject({ title: 'Trip notes', itemToken: 'token' });
});

test('the owner reads the item and its token', async () => {
  const server = await createTestServer();
  const { owner, post } = await insertPost(server, { itemToken: 'token' });

  const response = await getItemAs(server, owner, post);

  expect(response.body).toMatchObject({ title: 'Trip notes', itemToken: 'token' });
});

test.each(['', 'nekot', 'tokén'])('the wrong token "%s" opens nothing', async (itemToken) => {
  const server = await createTestServer();
  const { post } = await insertPost(server, { itemToken: 'token' });

  const response = await getItemWithToken(server, { id: post.id, itemToken });

  expect(response.status).toBe(404);
});

test.each([
  ['user', 'pending', 404],
  ['user', 'approved', 200],
  ['user', 'rejected', 404],
  ['admin', 'pending', 200],
  ['admin', 'rejected', 404],
])('the role %s with a %s listing gets %i', async (role, state, expectedStatus) => {
  const server = await createTestServer();
  const { post } = await insertPost(server);
  await insertListing(server, post.id, { state });

  const response = await getItemAs(server, await insertUser(server, { role }), post);

  expect(response.status).toBe(expectedStatus);
});

test("another item's listing opens nothing", async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server);
  await insertListing(server, (await insertPost(server)).post.id, { state: 'approved' });

  const response = await request(server.app).get(`/items/${post.id}`);

  expect(response.status).toBe(404);
});

test('reading a listed Post does not reveal its token', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server);
  await insertListing(server, post.id, { state: 'approved' });

  const response = await request(server.app).get(`/items/${post.id}`);

  expect(response.body.itemToken).toBeNull();
});

test('an admin cannot read an item that is neither submitted nor reported', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server);

  const response = await getItemAs(server, await insertUser(server, { role: 'admin' }), post);

  expect(response.status).toBe(404);
});

test('an admin reads a reported item without its token', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server);
  await server.db.insert(reports).values({
    itemId: post.id,
    reporterKey: 'device',
    reason: 'spam',
    createdAt: server.clock.now(),
  });

  const response = await getItemAs(server, await insertUser(server, { role: 'admin' }), post);

  expect(response.body).toMatchObject({ title: 'Trip notes', itemToken: null });
});

test.each([
  ['an expired', { expiresAt: '2030-01-01T00:00:00Z' }],
  ['a removed', { status: 'removed' }],
])('not even the owner reads %s item', async (_name, overrides) => {
  const server = await createTestServer({ now: '2030-01-01T00:00:00Z' });
  const { owner, post } = await insertPost(server, overrides);

  const response = await getItemAs(server, owner, post);

  expect(response.status).toBe(404);
});

test('a deleted item no longer opens', async () => {
  const server = await createTestServer();
  const { owner, post } = await insertPost(server);

  await deleteItem(server, owner, post).expect(204);

  expect((await lookUpPhrase(server, post.phrase)).status).toBe(404);
});

test('only the owner deletes an item', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server);

  await deleteItem(server, await insertUser(server), post)
    .set('X-Item-Token', post.itemToken)
    .expect(404);

  expect((await lookUpPhrase(server, post.phrase)).status).toBe(200);
});
