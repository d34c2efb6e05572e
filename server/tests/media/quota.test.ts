import { expect, test } from 'vitest';

import { createPdf, padFile } from '../fixtures/documents.js';
import { insertPost, insertUser } from '../support/factories.js';
import { insertMediaRows, listStoredFiles, uploadFile } from '../support/media.js';
import { createTestServer } from '../support/testServer.js';

const GIB = 1024 ** 3;
const PDF = padFile(createPdf(), 1000);

async function insertUserWithFreeBytes(server, freeBytes: number) {
  const user = await insertUser(server);
  await insertMediaRows(server, user, { count: 4, bytes: GIB });
  await insertMediaRows(server, user, { count: 1, bytes: GIB - freeBytes });
  return user;
}

test('accepts a file that fills the 5 GiB quota exactly', async () => {
  const server = await createTestServer();
  const user = await insertUserWithFreeBytes(server, 1000);

  const response = await uploadFile(server, user, PDF);

  expect(response.status).toBe(201);
});

test('refuses a file one byte past the quota and keeps none of it', async () => {
  const server = await createTestServer();
  const user = await insertUserWithFreeBytes(server, 999);

  const response = await uploadFile(server, user, PDF);

  expect([response.status, response.body.code]).toEqual([413, 'quota_exceeded']);
  expect(await listStoredFiles(server)).toEqual([]);
});

test('accepts exactly the parallel uploads that fit in the byte quota', async () => {
  const server = await createTestServer();
  const user = await insertUserWithFreeBytes(server, 3500);

  const responses = await Promise.all(
    Array.from({ length: 12 }, () => uploadFile(server, user, PDF)),
  );

  expect(responses.filter(({ status }) => status === 201)).toHaveLength(3);
});

test('accepts exactly the parallel uploads that fit in the 1,000 files', async () => {
  const server = await createTestServer();
  const user = await insertUser(server);
  await insertMediaRows(server, user, { count: 997 });

  const responses = await Promise.all(
    Array.from({ length: 12 }, () => uploadFile(server, user, PDF)),
  );

  expect(responses.filter(({ status }) => status === 201)).toHaveLength(3);
});

test.each([
  [23, 413],
  [24, 201],
])('after %i hours of a 24-hour item that fills the quota, answers %i', async (hours, status) => {
  const server = await createTestServer();
  const { owner, post } = await insertPost(server);
  await insertMediaRows(server, owner, {
    count: 5,
    bytes: GIB,
    state: 'attached',
    itemId: post.id,
  });
  server.clock.advanceTime({ hours });

  const response = await uploadFile(server, owner, PDF);

  expect(response.status).toBe(status);
});

test("does not count another user's files", async () => {
  const server = await createTestServer();
  await insertUserWithFreeBytes(server, 0);

  const response = await uploadFile(server, await insertUser(server), PDF);

  expect(response.status).toBe(201);
});
