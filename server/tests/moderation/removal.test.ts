import { expect, test, vi } from 'vitest';

import { createPdf } from '../fixtures/documents.js';
import { getMe, insertPasswordUser, logIn } from '../support/accounts.js';
import { insertListing, insertPost, insertUser } from '../support/factories.js';
import { insertAttachedMedia } from '../support/media.js';
import {
  createAdminClient,
  insertComment,
  insertListedPost,
  insertReports,
} from '../support/moderation.js';
import { countOutcomes, createClient, sendInParallel } from '../support/requests.js';
import { createTestServer } from '../support/testServer.js';

function waitForBlockedQuery(server) {
  const query =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  return vi.waitUntil(async () => (await server.db.$client.query(query)).rowCount > 0, 10_000);
}

async function createListedPost() {
  const server = await createTestServer();
  const { owner, post, file } = await insertAttachedMedia(server, await createPdf());
  await insertListing(server, post.id, { state: 'approved' });
  const admin = await createAdminClient(server);
  const removePost = () => admin.post(`/admin/items/${post.id}/remove`);
  return { server, owner, post, file, admin, removePost };
}

async function suspendUser(server, user) {
  return (await createAdminClient(server)).post(`/admin/users/${user.id}/suspend`);
}

test('removal ends lookup, Discover and media at once', async () => {
  const { server, post, file, removePost } = await createListedPost();
  const client = createClient(server);

  await removePost().expect(204);

  expect((await client.post('/lookup').send({ phrase: post.phrase })).status).toBe(404);
  expect((await client.get('/discover')).body.items).toEqual([]);
  expect((await client.get(file.url)).status).toBe(404);
});

test('removal ends an open Viewer', async () => {
  const { server, post, removePost } = await createListedPost();
  const longPoll = createClient(server)
    .get(`/items/${post.id}/changes`)
    .query({ version: 1, expiresAt: post.expiresAt })
    .then(({ status }) => status);
  await vi.waitUntil(() => server.context.itemChangeListener.listenerCount('change') > 0);

  await removePost();

  expect(await longPoll).toBe(404);
});

test('the owner sees that the item was removed', async () => {
  const { server, owner, removePost } = await createListedPost();

  await removePost();

  const response = await createClient(server, owner).get('/me/items');
  expect(response.body.items).toMatchObject([{ status: 'removed', listing: null }]);
});

test('removal takes the item out of the report queue', async () => {
  const { server, post, admin, removePost } = await createListedPost();
  await insertReports(server, post.id);

  await removePost();

  expect((await admin.get('/admin/reports')).body.items).toEqual([]);
});

test('of several admins removing at once, one succeeds and the others are told', async () => {
  const { removePost } = await createListedPost();

  const responses = await sendInParallel(5, removePost);

  expect(countOutcomes(responses)).toEqual({ 204: 1, already_reviewed: 4 });
});

test('an item that is neither submitted nor reported is unknown to admins', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server);

  const response = await (await createAdminClient(server)).post(`/admin/items/${post.id}/remove`);

  expect(response.status).toBe(404);
});

test('suspension ends sessions and refuses sign-in', async () => {
  const server = await createTestServer();
  const user = await insertPasswordUser(server);

  await suspendUser(server, user);

  expect((await getMe(server, user)).status).toBe(401);
  expect((await logIn(server)).body.code).toBe('account_suspended');
});

test("suspension removes the user's items and no others", async () => {
  const server = await createTestServer();
  const { owner, post } = await insertPost(server);
  await insertListedPost(server, { owner });
  await insertListedPost(server, { title: 'By someone else' });
  const client = createClient(server);

  await suspendUser(server, owner);

  expect((await client.post('/lookup').send({ phrase: post.phrase })).status).toBe(404);
  expect((await client.get('/discover')).body.items).toMatchObject([{ title: 'By someone else' }]);
});

test("suspension deletes the user's comments and no others", async () => {
  const server = await createTestServer();
  const { post } = await insertListedPost(server);
  const { author } = await insertComment(server, post.id);
  await insertComment(server, post.id, { text: 'By someone else' });

  await suspendUser(server, author);

  const response = await createClient(server).get(`/items/${post.id}/comments`);
  expect(response.body.items).toMatchObject([{ text: 'By someone else' }]);
});

test('a publish that is under way does not escape a suspension', async () => {
  const youtubeClient = { fetchTitle: async () => (await suspendUser(server, user), null) };
  const server = await createTestServer({ youtubeClient });
  const user = await insertUser(server);
  const phrase = 'blue river seven';

  await createClient(server, user)
    .post('/items')
    .send({
      kind: 'post',
      title: 'Spam',
      phrase,
      lifetimeHours: 4,
      segments: [{ type: 'youtube', youtubeId: 'aaaaaaaaaaa' }],
    })
    .expect(401);

  expect((await createClient(server).post('/lookup').send({ phrase })).status).toBe(404);
});

test('an admin cannot be suspended', async () => {
  const server = await createTestServer();
  const otherAdmin = await insertUser(server, { role: 'admin' });

  const response = await suspendUser(server, otherAdmin);

  expect(response.body.code).toBe('forbidden');
});

test.each([
  ['put', 'vote'],
  ['post', 'comments'],
])('refuses %s /items/:id/%s that waited for a removal to commit', async (method, subresource) => {
  const server = await createTestServer();
  const { owner, post } = await insertPost(server);
  const removal = await server.db.$client.connect();
  await removal.query("begin; update items set status = 'removed'");

  const client = createClient(server, owner);
  const responsePromise = client[method](`/items/${post.id}/${subresource}`)
    .send({ text: 'Nice' })
    .then();
  await waitForBlockedQuery(server);
  await removal.query('commit');
  removal.release();

  expect((await responsePromise).status).toBe(404);
});
