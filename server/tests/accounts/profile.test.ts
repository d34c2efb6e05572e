import { expect, test } from 'vitest';

import { createPdf } from '../fixtures/documents.js';
import { createJpeg } from '../fixtures/images.js';
import { EMAIL, getMe, insertPasswordUser, logIn, signUp } from '../support/accounts.js';
import { dumpDatabase } from '../support/databaseDump.js';
import { insertBoard, insertPost, insertUser } from '../support/factories.js';
import { insertAttachedMedia, listStoredFiles, uploadFile } from '../support/media.js';
import { insertComment, insertListedPost } from '../support/moderation.js';
import { countOutcomes, createClient, sendInParallel } from '../support/requests.js';
import { createTestServer } from '../support/testServer.js';

test.each([
  [{ displayName: ' 林晓雨 ' }, { displayName: '林晓雨', language: 'en' }],
  [{ language: 'zh' }, { displayName: 'Ann', language: 'zh' }],
  [{}, { displayName: 'Ann', language: 'en' }],
  [
    { role: 'admin', email: 'bob@example.com' },
    { role: 'user', email: 'ann@example.com' },
  ],
])('PATCH /me with %j changes only the allowed fields that it names', async (body, expected) => {
  const server = await createTestServer();
  const user = await insertPasswordUser(server);

  await createClient(server, user).patch('/me').send(body).expect(200);

  expect((await getMe(server, user)).body).toMatchObject(expected);
});

test('after deletion the phrases are not found and signing in fails', async () => {
  const server = await createTestServer();
  const owner = await insertPasswordUser(server);
  await insertPost(server, { owner, phrase: 'blue river seven' });
  await insertBoard(server, { owner, phrase: 'red mountain nine' });

  await createClient(server, owner).delete('/me').expect(204);

  for (const phrase of ['blue river seven', 'red mountain nine'])
    expect((await createClient(server).post('/lookup').send({ phrase })).status).toBe(404);
  expect((await logIn(server)).status).toBe(401);
});

test('refuses a token replayed after deletion', async () => {
  const server = await createTestServer();
  const user = await insertUser(server);

  await createClient(server, user).delete('/me');

  expect((await getMe(server, user)).status).toBe(401);
});

test("deletion leaves no row or file of the user, and everyone else's", async () => {
  const server = await createTestServer();
  const { post: otherPost } = await insertAttachedMedia(server, await createPdf());
  const { rate_limits: _before, ...expectedRows } = await dumpDatabase(server);
  const expectedFiles = await listStoredFiles(server);
  const { owner, post } = await insertAttachedMedia(server, await createJpeg());
  const client = createClient(server, owner).set('X-Item-Token', otherPost.itemToken);
  await uploadFile(server, owner, await createPdf()).expect(201);
  await uploadFile(server, owner, await createJpeg(), { route: '/me/avatar' }).expect(200);
  await client.post(`/items/${post.id}/listing`).send({ category: 'art', language: 'en' });
  await client.put(`/items/${otherPost.id}/vote`).expect(200);
  await client.post(`/items/${otherPost.id}/comments`).send({ text: 'Nice' }).expect(201);
  await client.post('/auth/password/forgot').send({ email: owner.email }).expect(204);

  await client.delete('/me').expect(204);

  const { rate_limits: counters, ...rows } = await dumpDatabase(server);
  expect(rows).toEqual(expectedRows);
  expect(counters.join()).not.toMatch(new RegExp(`${owner.id}|${owner.email}`));
  expect(await listStoredFiles(server)).toEqual(expectedFiles);
});

test("users who commented on each other's items can all delete their accounts at once", async () => {
  const server = await createTestServer();
  const entries = await sendInParallel(8, () => insertListedPost(server));
  for (const { owner } of entries)
    for (const { post } of entries) await insertComment(server, post.id, { author: owner });

  const responses = await Promise.all(
    entries.map(({ owner }) => createClient(server, owner).delete('/me')),
  );

  expect(countOutcomes(responses)).toEqual({ 204: 8 });
});

test('the email of a deleted account can sign up again at once', async () => {
  const server = await createTestServer();
  await createClient(server, (await signUp(server)).body).delete('/me');

  const response = await signUp(server, { email: EMAIL });

  expect(response.body.isCodeSent).toBe(true);
});
