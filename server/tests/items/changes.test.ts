import { eq, sql } from 'drizzle-orm';
import request from 'supertest';
import { expect, test, vi } from 'vitest';

import { items } from '../../src/models/items.js';
import { listings } from '../../src/models/listings.js';
import { users } from '../../src/models/users.js';
import { votes } from '../../src/models/votes.js';
import { insertBoard, insertListing, insertPost, insertUser } from '../support/factories.js';
import { deleteItem, extendBoard, replaceSegments } from '../support/items.js';
import { createTestServer } from '../support/testServer.js';

function pollItem(instance, item) {
  return request(instance.app)
    .get(`/items/${item.id}/changes`)
    .query({ version: item.version, expiresAt: item.expiresAt.toISOString() })
    .set('X-Item-Token', item.itemToken);
}

function recordQueries(instance) {
  const recording = { count: 0 };
  instance.db.$client.on('release', () => recording.count++);
  return recording;
}

/** Resolves once the server has found the item unchanged, so that only a notification answers. */
async function startPolls(instance, polls, queriesPerPoll = 1) {
  const queries = recordQueries(instance);
  const responses = Promise.all(polls);
  await vi.waitUntil(() => queries.count >= polls.length * queriesPerPoll, {
    timeout: 20_000,
    interval: 5,
  });
  return { responses };
}

test('answers at once when the client has an older version', async () => {
  const server = await createTestServer();
  const { board } = await insertBoard(server, { version: 2 });

  const response = await pollItem(server, { ...board, version: 1 });

  expect(response.body.version).toBe(2);
});

test('answers 204 when nothing changes before the timeout', async () => {
  const server = await createTestServer({ config: { longPollTimeoutMs: 20 } });
  const { board } = await insertBoard(server);

  const response = await pollItem(server, board);

  expect(response.status).toBe(204);
});

test('refuses a wrong token', async () => {
  const server = await createTestServer();
  const { board } = await insertBoard(server);

  const response = await pollItem(server, { ...board, itemToken: 'wrong' });

  expect(response.status).toBe(404);
});

test('delivers an edit made through another instance', async () => {
  const server = await createTestServer();
  const otherInstance = await server.startInstance();
  const { owner, board } = await insertBoard(server, { itemToken: 'token' });
  const { responses } = await startPolls(otherInstance, [pollItem(otherInstance, board)]);

  await replaceSegments(server, owner, board);

  expect(await responses).toMatchObject([
    { body: { version: 2, itemToken: 'token', segments: [{ text: 'Edited' }] } },
  ]);
});

test('delivers an extension', async () => {
  const server = await createTestServer({ now: '2030-01-01T00:00:00Z' });
  const { owner, board } = await insertBoard(server);
  const { responses } = await startPolls(server, [pollItem(server, board)]);

  await extendBoard(server, owner, board, 24);

  expect((await responses)[0].body.expiresAt).toBe('2030-01-03T00:00:00.000Z');
});

test.each([
  ['deleted', (server, owner, post) => deleteItem(server, owner, post)],
  ['removed', (server) => server.db.update(items).set({ status: 'removed' })],
  [
    "deleted with its owner's account",
    (server, owner) => server.db.delete(users).where(eq(users.id, owner.id)),
  ],
])('answers 404 when the item is %s', async (_name, endItem) => {
  const server = await createTestServer();
  const { owner, post } = await insertPost(server);
  const { responses } = await startPolls(server, [pollItem(server, post)]);

  await endItem(server, owner, post);

  expect((await responses)[0].status).toBe(404);
});

test('answers 404 when the item expires', async () => {
  const server = await createTestServer({ now: '2030-01-01T00:00:00Z' });
  const { post } = await insertPost(server, { expiresAt: '2030-01-01T00:00:00.050Z' });

  server.db.$client.once('release', () => server.clock.advanceTime({ seconds: 1 }));
  const response = await pollItem(server, post);

  expect(response.status).toBe(404);
});

test('answers 404 to a Discover reader when the listing is withdrawn', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server);
  await insertListing(server, post.id, { state: 'approved' });
  const { responses } = await startPolls(server, [pollItem(server, { ...post, itemToken: '' })]);

  await server.db.delete(listings);

  expect((await responses)[0].status).toBe(404);
});

test('tells each viewer their own vote', async () => {
  const server = await createTestServer();
  const { owner, board } = await insertBoard(server);
  const viewers = [await insertUser(server), await insertUser(server)];
  const polls = viewers.map(({ token }) => pollItem(server, board).auth(token, { type: 'bearer' }));
  const { responses } = await startPolls(server, polls, 2);
  await server.db.insert(votes).values({ itemId: board.id, userId: viewers[1].id });

  await replaceSegments(server, owner, board);

  expect((await responses).map(({ body }) => body.hasVoted)).toEqual([false, true]);
});

test('serves 50 viewers with two queries', async () => {
  const server = await createTestServer();
  const otherInstance = await server.startInstance();
  const { owner, board } = await insertBoard(server);
  const { responses } = await startPolls(
    otherInstance,
    Array.from({ length: 50 }, () => pollItem(otherInstance, board)),
  );
  const queries = recordQueries(otherInstance);

  await replaceSegments(server, owner, board);

  expect([(await responses).filter(({ status }) => status === 200).length, queries.count]).toEqual([
    50, 2,
  ]);
});

test('catches up on an edit made while the listener was disconnected', async () => {
  const server = await createTestServer();
  const { owner, board } = await insertBoard(server);
  const { responses } = await startPolls(server, [pollItem(server, board)]);
  await server.db.execute(sql`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and application_name = 'sayso-listener'`);

  await replaceSegments(server, owner, board);

  expect((await responses)[0].body.version).toBe(2);
});

test('answers 204 at shutdown', async () => {
  const server = await createTestServer({ config: { longPollTimeoutMs: 600_000 } });
  const { board } = await insertBoard(server);
  const { responses } = await startPolls(server, [pollItem(server, board)]);

  await server.context.itemChangeListener.close();

  expect((await responses)[0].status).toBe(204);
});
