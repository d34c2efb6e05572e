import { expect, test } from 'vitest';

import { insertBoard, insertPost, insertUser } from '../support/factories.js';
import { countStatuses, extendBoard, lookUpPhrase, replaceSegments } from '../support/items.js';
import { createTestServer } from '../support/testServer.js';

test('a lookup returns the latest version of a Board', async () => {
  const server = await createTestServer({ now: '2030-01-01T00:00:00Z' });
  const { owner, board } = await insertBoard(server);
  server.clock.advanceTime({ minutes: 5 });

  await replaceSegments(server, owner, board).expect(200);

  expect((await lookUpPhrase(server, board.phrase)).body).toMatchObject({
    version: 2,
    updatedAt: '2030-01-01T00:05:00.000Z',
    segments: [{ text: 'Edited' }],
  });
});

test('a Post refuses a segment change and keeps its content', async () => {
  const server = await createTestServer();
  const { owner, post } = await insertPost(server);

  const response = await replaceSegments(server, owner, post);

  const { body } = await lookUpPhrase(server, post.phrase);
  expect([response.status, response.body.code, body.segments[0].text]).toEqual([
    409,
    'post_immutable',
    'Hello',
  ]);
});

test('refuses an edit of an older version', async () => {
  const server = await createTestServer();
  const { owner, board } = await insertBoard(server, { version: 3 });

  const response = await replaceSegments(server, owner, { id: board.id, version: 2 });

  expect(response.body.code).toBe('version_conflict');
});

test('accepts exactly one of 20 concurrent edits from one version', async () => {
  const server = await createTestServer();
  const { owner, board } = await insertBoard(server);

  const counts = await countStatuses(20, () => replaceSegments(server, owner, board));

  expect(counts).toEqual({ 200: 1, 409: 19 });
});

test.each([
  ['edit', replaceSegments],
  ['extend', extendBoard],
])('a token holder cannot %s a Board', async (_name, sendRequest) => {
  const server = await createTestServer();
  const { board } = await insertBoard(server);

  const response = await sendRequest(server, await insertUser(server), board).set(
    'X-Item-Token',
    board.itemToken,
  );

  expect(response.status).toBe(404);
});

test.each([
  ['edit', replaceSegments],
  ['extend', extendBoard],
])('the owner cannot %s an expired Board', async (_name, sendRequest) => {
  const server = await createTestServer();
  const { owner, board } = await insertBoard(server);
  server.clock.advanceTime({ hours: 24 });

  const response = await sendRequest(server, owner, board);

  expect(response.status).toBe(404);
});

test('an extension adds hours to the expiry and keeps the version', async () => {
  const server = await createTestServer({ now: '2030-03-09T00:00:00Z' });
  const { owner, board } = await insertBoard(server, { expiresAt: '2030-03-10T00:00:00Z' });

  const response = await extendBoard(server, owner, board, 72);

  expect(response.body).toMatchObject({ expiresAt: '2030-03-13T00:00:00.000Z', version: 1 });
});

test('extends a 28-day-old Board to day 30 at most', async () => {
  const server = await createTestServer({ now: '2030-01-29T00:00:00Z' });
  const { owner, board } = await insertBoard(server, { originalCreatedAt: '2030-01-01T00:00:00Z' });

  const response = await extendBoard(server, owner, board, 168);

  expect(response.body.expiresAt).toBe('2030-01-31T00:00:00.000Z');
});

test('refuses an extension at the cap', async () => {
  const server = await createTestServer({ now: '2030-01-30T00:00:00Z' });
  const { owner, board } = await insertBoard(server, { originalCreatedAt: '2030-01-01T00:00:00Z' });

  const response = await extendBoard(server, owner, board);

  expect(response.body.code).toBe('extension_limit_reached');
});

test('accepts exactly one of 10 concurrent extensions from one expiry', async () => {
  const server = await createTestServer();
  const { owner, board } = await insertBoard(server);

  const counts = await countStatuses(10, () => extendBoard(server, owner, board));

  expect(counts).toEqual({ 200: 1, 409: 9 });
});

test('refuses an extension that is not a preset', async () => {
  const server = await createTestServer();
  const { owner, board } = await insertBoard(server);

  const response = await extendBoard(server, owner, board, 48);

  expect(response.body.message).toContain('body.hours');
});

test('refuses to extend a Post', async () => {
  const server = await createTestServer();
  const { owner, post } = await insertPost(server);

  const response = await extendBoard(server, owner, post);

  expect(response.body.code).toBe('post_immutable');
});
