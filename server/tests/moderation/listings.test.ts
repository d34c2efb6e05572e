import { expect, test } from 'vitest';

import { insertBoard, insertListing, insertPost } from '../support/factories.js';
import { createAdminClient, fetchAllPages, insertListedPost } from '../support/moderation.js';
import { countOutcomes, createClient, sendInParallel } from '../support/requests.js';
import { createTestServer } from '../support/testServer.js';

function requestListing(server, owner, item) {
  return createClient(server, owner)
    .post(`/items/${item.id}/listing`)
    .send({ category: 'food', language: 'zh' });
}

function reviewListing(admin, item, review) {
  return admin.post(`/admin/listings/${item.id}/review`).send(review);
}

test('an approved Post appears on Discover under its category and language', async () => {
  const server = await createTestServer();
  const { owner, post } = await insertPost(server);
  await requestListing(server, owner, post).expect(201);

  await reviewListing(await createAdminClient(server), post, { state: 'approved' }).expect(200);

  const response = await createClient(server).get('/discover?category=food&lang=zh');
  expect(response.body.items).toMatchObject([{ id: post.id, excerpt: 'Hello' }]);
});

test('refuses to list a Board', async () => {
  const server = await createTestServer();
  const { owner, board } = await insertBoard(server);

  const response = await requestListing(server, owner, board);

  expect([response.status, response.body.code]).toEqual([409, 'board_not_listable']);
});

test.each(['pending', 'approved'])('refuses a second request while one is %s', async (state) => {
  const server = await createTestServer();
  const { owner, post } = await insertListedPost(server, {}, { state });

  const response = await requestListing(server, owner, post);

  expect(response.body.code).toBe('listing_exists');
});

test('a request after a rejection is pending and has no note', async () => {
  const server = await createTestServer();
  const { owner, post } = await insertListedPost(server, {}, { state: 'rejected', note: 'No' });

  const response = await requestListing(server, owner, post);

  expect(response.body).toEqual({ state: 'pending', category: 'food', language: 'zh', note: null });
});

test('a withdrawal takes the Post off Discover', async () => {
  const server = await createTestServer();
  const { owner, post } = await insertListedPost(server);

  await createClient(server, owner).delete(`/items/${post.id}/listing`).expect(204);

  expect((await createClient(server).get('/discover')).body.items).toEqual([]);
});

test('the owner reads the note of a rejection', async () => {
  const server = await createTestServer();
  const { owner, post } = await insertListedPost(server, {}, { state: 'pending' });

  await reviewListing(await createAdminClient(server), post, { state: 'rejected', note: '广告' });

  const response = await createClient(server, owner).get('/me/items');
  expect(response.body.items[0].listing).toMatchObject({ state: 'rejected', note: '广告' });
});

test('of several admins deciding at once, one succeeds and the others are told', async () => {
  const server = await createTestServer();
  const { post } = await insertListedPost(server, {}, { state: 'pending' });
  const admin = await createAdminClient(server);

  const responses = await sendInParallel(6, (index) =>
    reviewListing(admin, post, { state: index % 2 ? 'approved' : 'rejected' }),
  );

  expect(countOutcomes(responses)).toEqual({ 200: 1, already_reviewed: 5 });
});

test('the queue shows full content without the item token', async () => {
  const server = await createTestServer({ now: '2030-01-01T00:00:00Z' });
  await insertListedPost(server, {}, { state: 'pending' });

  const response = await (await createAdminClient(server)).get('/admin/listings');

  expect(response.body.items).toMatchObject([
    {
      item: { title: 'Trip notes', segments: [{ text: 'Hello' }], itemToken: null },
      listing: { state: 'pending', category: 'travel', language: 'en' },
      requestedAt: '2030-01-01T00:00:00.000Z',
    },
  ]);
});

test('the queue omits decided and expired Posts', async () => {
  const server = await createTestServer();
  await insertListedPost(server);
  await insertListedPost(server, {}, { state: 'rejected' });
  await insertListedPost(server, { expiresAt: server.clock.now() }, { state: 'pending' });

  const response = await (await createAdminClient(server)).get('/admin/listings');

  expect(response.body).toEqual({ items: [], nextCursor: null });
});

test('the queue pages from the oldest request', async () => {
  const server = await createTestServer();
  for (let index = 0; index < 22; index += 1) {
    const { post } = await insertPost(server, { title: String(index) });
    await insertListing(server, post.id);
    server.clock.advanceTime({ seconds: 1 });
  }

  const pages = await fetchAllPages(await createAdminClient(server), '/admin/listings');

  expect(pages[1].map(({ item }) => item.title)).toEqual(['20', '21']);
});
