import request from 'supertest';
import { expect, test } from 'vitest';

import { insertListing, insertPost, insertUser } from '../support/factories.js';
import { createTestServer } from '../support/testServer.js';

function listOwnedItems(server, user, query = {}) {
  return request(server.app).get('/me/items').query(query).auth(user.token, { type: 'bearer' });
}

test('describes an item with its hint and its listing', async () => {
  const server = await createTestServer({ now: '2030-01-01T00:00:00Z' });
  const { owner, post } = await insertPost(server, {
    phrase: 'blue river seven',
    itemToken: 'token',
  });
  await insertListing(server, post.id, { state: 'rejected', note: 'Too short' });

  const response = await listOwnedItems(server, owner);

  expect(response.body).toEqual({
    items: [
      {
        id: post.id,
        kind: 'post',
        title: 'Trip notes',
        status: 'live',
        phraseHint: 'bl',
        itemToken: 'token',
        createdAt: '2030-01-01T00:00:00.000Z',
        originalCreatedAt: '2030-01-01T00:00:00.000Z',
        expiresAt: '2030-01-02T00:00:00.000Z',
        listing: { state: 'rejected', category: 'travel', language: 'en', note: 'Too short' },
      },
    ],
    nextCursor: null,
  });
});

test("lists the caller's unexpired items, newest first", async () => {
  const server = await createTestServer({ now: '2030-01-05T00:00:00Z' });
  const owner = await insertUser(server);
  await insertPost(server, { owner, title: 'Older', createdAt: '2030-01-01T00:00:00Z' });
  await insertPost(server, { owner, title: 'Newer', createdAt: '2030-01-02T00:00:00Z' });
  await insertPost(server, { owner, title: 'Expired', expiresAt: '2030-01-05T00:00:00Z' });
  await insertPost(server, { title: 'Of another user' });

  const response = await listOwnedItems(server, owner);

  expect(response.body.items.map(({ title }) => title)).toEqual(['Newer', 'Older']);
});

test('lists a removed item until its expiry', async () => {
  const server = await createTestServer();
  const { owner } = await insertPost(server, { status: 'removed' });

  const response = await listOwnedItems(server, owner);

  expect(response.body.items).toMatchObject([{ status: 'removed', listing: null }]);
});

test('pages through items created in the same millisecond', async () => {
  const server = await createTestServer();
  const owner = await insertUser(server);
  await Promise.all(Array.from({ length: 40 }, () => insertPost(server, { owner })));

  const { body: firstPage } = await listOwnedItems(server, owner);
  const { body: lastPage } = await listOwnedItems(server, owner, { cursor: firstPage.nextCursor });

  const ids = new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id));
  expect([ids.size, lastPage.nextCursor]).toEqual([40, null]);
});

test('refuses a malformed cursor', async () => {
  const server = await createTestServer();

  const response = await listOwnedItems(server, await insertUser(server), { cursor: '1_2' });

  expect([response.status, response.body.code]).toEqual([400, 'invalid_request']);
});
