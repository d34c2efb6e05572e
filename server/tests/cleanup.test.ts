import { eq, sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';

import { ADVISORY_LOCK_KEYS, runIfLockIsFree } from '../src/db/advisoryLock.js';
import { comments } from '../src/models/comments.js';
import { items } from '../src/models/items.js';
import { media } from '../src/models/media.js';
import { reports } from '../src/models/reports.js';
import { emailCodes } from '../src/models/users.js';
import { votes } from '../src/models/votes.js';
import { runCleanup } from '../src/services/cleanup.js';
import { runCleanupWorker } from '../src/workers/cleanupWorker.js';
import { createPdf } from './fixtures/documents.js';
import { insertListing, insertPost, insertUser } from './support/factories.js';
import { lookUpPhrase } from './support/items.js';
import { insertAttachedMedia, listStoredFiles, uploadFile } from './support/media.js';
import { createTestServer } from './support/testServer.js';

async function listNonEmptyTables({ db }) {
  const { rows } = await db.execute(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const counts = await Promise.all(
    rows.map(({ tablename }) => db.$count(sql.identifier(tablename))),
  );
  return rows.filter((_, index) => counts[index] > 0).map(({ tablename }) => tablename);
}

async function insertPostWithDependents(server) {
  const { owner, post } = await insertAttachedMedia(server, await createPdf());
  const row = { itemId: post.id, createdAt: server.clock.now() };
  await insertListing(server, post.id, { state: 'approved' });
  await server.db.insert(votes).values({ ...row, userId: owner.id });
  await server.db.insert(comments).values({ ...row, authorId: owner.id, text: 'Nice' });
  await server.db.insert(reports).values({ ...row, reporterKey: 'device', reason: 'spam' });
  return post;
}

test('leaves nothing of an expired item', async () => {
  const server = await createTestServer();
  await insertPostWithDependents(server);
  server.clock.advanceTime({ hours: 24 });

  await runCleanup(server.context);

  expect([await listNonEmptyTables(server), await listStoredFiles(server)]).toEqual([
    ['sessions', 'users'],
    [],
  ]);
});

test('keeps a live item and its file, however old', async () => {
  const server = await createTestServer();
  await insertPostWithDependents(server);
  await server.db.update(items).set({ expiresAt: new Date('2030-01-05T00:00:00.001Z') });
  server.clock.setTime('2030-01-05T00:00:00Z');

  await runCleanup(server.context);

  expect([await server.db.$count(items), (await listStoredFiles(server)).length]).toEqual([1, 2]);
});

test('erases the content of a removed item and keeps its title', async () => {
  const server = await createTestServer();
  await insertPostWithDependents(server);
  await server.db.update(items).set({ status: 'removed' });
  server.clock.advanceTime({ hours: 23 });

  await runCleanup(server.context);

  expect([
    await server.db.select().from(items),
    await listNonEmptyTables(server),
    await listStoredFiles(server),
  ]).toMatchObject([
    [{ title: 'Trip notes', segments: [], phraseHash: null }],
    ['items', 'sessions', 'users'],
    [],
  ]);
});

test('deletes more expired items than one batch holds', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server);
  await server.db
    .insert(items)
    .values(Array(450).fill({ ...post, id: undefined, phraseHash: null }));
  server.clock.advanceTime({ hours: 24 });

  await runCleanup(server.context);

  expect(await server.db.$count(items)).toBe(0);
});

test.each([
  [23, 1],
  [24, 0],
])('after %i hours keeps %i of one unattached upload', async (hours, expectedCount) => {
  const server = await createTestServer();
  await uploadFile(server, await insertUser(server), await createPdf()).expect(201);
  server.clock.advanceTime({ hours });

  await runCleanup(server.context);

  expect(await server.db.$count(media)).toBe(expectedCount);
});

test('deletes stale codes, sessions and counters', async () => {
  const server = await createTestServer();
  const user = await insertUser(server);
  const now = server.clock.now();
  await server.db.insert(emailCodes).values({
    userId: user.id,
    purpose: 'verify',
    codeHash: 'hash',
    createdAt: now,
    expiresAt: now,
  });
  await lookUpPhrase(server, 'wrong guess').expect(404);
  server.clock.advanceTime({ years: 2 });

  await runCleanup(server.context);

  expect(await listNonEmptyTables(server)).toEqual(['users']);
});

test('continues past a failing file, and the next run deletes it', async () => {
  const server = await createTestServer();
  await insertAttachedMedia(server, await createPdf());
  await insertAttachedMedia(server, await createPdf());
  server.clock.advanceTime({ hours: 24 });
  const { mediaStorage } = server.context;
  const deleteFiles = vi.fn(mediaStorage.deleteFiles).mockRejectedValueOnce(new Error('EIO'));
  const context = { ...server.context, mediaStorage: { ...mediaStorage, deleteFiles } };

  await runCleanup(context);
  const countAfterFailure = await server.db.$count(media);
  await runCleanup(context);

  expect([countAfterFailure, await server.db.$count(media)]).toEqual([1, 0]);
});

test('does nothing while another instance is cleaning up', async () => {
  const server = await createTestServer();
  const otherInstance = await server.startInstance();
  await insertPost(server, { expiresAt: server.clock.now() });

  await runIfLockIsFree(otherInstance.db, ADVISORY_LOCK_KEYS.cleanup, async () => {
    await runCleanup(server.context);
  });

  expect(await server.db.$count(items)).toBe(1);
});

test('the worker repeats cleanup', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server);
  const shutdown = new AbortController();
  const worker = runCleanupWorker(server.context, 10, shutdown.signal);
  onTestFinished(() => (shutdown.abort(), worker));
  await vi.waitUntil(() => server.logLines.join('').includes('Cleanup finished'), 20_000);

  server.clock.advanceTime({ hours: 24 });

  await expect
    .poll(() => server.db.$count(items, eq(items.id, post.id)), { timeout: 20_000 })
    .toBe(0);
});
