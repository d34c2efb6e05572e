import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { insertPost } from '../support/factories.js';
import { createRecipientClient, fetchAllPages, insertComment } from '../support/moderation.js';
import { countOutcomes, createClient, sendInParallel } from '../support/requests.js';
import { createTestServer } from '../support/testServer.js';

async function createCommenter(postOverrides = {}) {
  const server = await createTestServer({ now: '2030-01-01T00:00:00Z' });
  const { post } = await insertPost(server, postOverrides);
  const client = await createRecipientClient(server, post, { displayName: 'Bob' });
  const path = `/items/${post.id}/comments`;
  const sendComment = (text = 'Nice') => client.post(path).send({ text });
  return { server, post, client, path, sendComment };
}

test('lists a comment as written, with the public fields of its author', async () => {
  const { client, path, sendComment } = await createCommenter();

  const { body: comment } = await sendComment(" <b>好</b> '); -- ").expect(201);

  expect(comment).toEqual({
    id: expect.any(String),
    text: "<b>好</b> '); --",
    author: { id: expect.any(String), displayName: 'Bob', avatarUrl: null },
    createdAt: '2030-01-01T00:00:00.000Z',
  });
  expect((await client.get(path)).body.items).toEqual([comment]);
});

test.each([
  [0, 400],
  [500, 201],
  [501, 400],
])('answers a comment of %i characters with %i', async (length, status) => {
  const { sendComment } = await createCommenter();

  const response = await sendComment('😀'.repeat(length));

  expect(response.status).toBe(status);
});

test('refuses a comment when the owner turned comments off', async () => {
  const { sendComment } = await createCommenter({ commentsEnabled: false });

  const response = await sendComment();

  expect(response.body.code).toBe('comments_disabled');
});

test('stores and counts one comment for any number of retries with one key', async () => {
  const { post, client, sendComment } = await createCommenter();
  const key = randomUUID();

  const responses = await sendInParallel(35, () => sendComment().set('Idempotency-Key', key));

  expect(countOutcomes(responses)).toEqual({ 201: 35 });
  expect((await client.get(`/items/${post.id}`)).body.commentCount).toBe(1);
});

test('refuses an idempotency key that was used for another item', async () => {
  const server = await createTestServer();
  const { owner, post } = await insertPost(server);
  const idempotencyKey = randomUUID();
  const { post: otherPost } = await insertPost(server);
  await insertComment(server, otherPost.id, { author: owner, idempotencyKey });

  const response = await createClient(server, owner)
    .post(`/items/${post.id}/comments`)
    .set('Idempotency-Key', idempotencyKey)
    .send({ text: 'Nice' });

  expect(response.body.code).toBe('invalid_request');
});

test('stores 30 comments of one user in 5 minutes', async () => {
  const { post, client, sendComment } = await createCommenter();

  const responses = await sendInParallel(33, () => sendComment());

  expect(countOutcomes(responses)).toEqual({ 201: 30, rate_limited: 3 });
  expect((await client.get(`/items/${post.id}`)).body.commentCount).toBe(30);
});

test('pages comments from the newest', async () => {
  const { server, post, client, path } = await createCommenter();
  for (let index = 0; index < 22; index += 1) {
    await insertComment(server, post.id, { text: String(index) });
    server.clock.advanceTime({ seconds: 1 });
  }

  const pages = await fetchAllPages(client, path);

  expect(pages[1].map(({ text }) => text)).toEqual(['1', '0']);
});

test('an author deletes their comment', async () => {
  const { post, client, path, sendComment } = await createCommenter();
  const { body: comment } = await sendComment();

  await client.delete(`/comments/${comment.id}`).expect(204);

  expect((await client.get(path)).body.items).toEqual([]);
  expect((await client.get(`/items/${post.id}`)).body.commentCount).toBe(0);
});
