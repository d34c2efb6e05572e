import { randomUUID } from 'node:crypto';

import request from 'supertest';
import { expect, test } from 'vitest';

import { items } from '../../src/models/items.js';
import { createPdf } from '../fixtures/documents.js';
import { insertBoard, insertUser } from '../support/factories.js';
import { countStatuses, deleteItem, publishItem, replaceSegments } from '../support/items.js';
import { insertMediaRows, listStoredFiles, uploadFile } from '../support/media.js';
import { createTestServer } from '../support/testServer.js';

const ID = '11111111-1111-4111-8111-111111111111';

async function uploadPdf(server, user) {
  const { body } = await uploadFile(server, user, await createPdf()).expect(201);
  return { url: body.url, segments: [{ type: 'pdf', mediaId: body.id }] };
}

// Live items keep this JSON across releases.
test('stores segments in their pinned format', async () => {
  const server = await createTestServer();
  const user = await insertUser(server);
  const photo = {
    id: ID,
    publicId: 'ab',
    kind: 'photo',
    mime: 'image/webp',
    bytes: 9,
    width: 4,
    height: 3,
    pageName: 'a.jpg',
    thumbhash: 'AA==',
  };
  await insertMediaRows(server, user, { count: 1, ...photo });

  await publishItem(server, user, {
    segments: [
      { id: ID, type: 'text', text: ' Hello\n' },
      { type: 'table', rows: [['Wi-Fi', '']] },
      { type: 'photo', mediaId: ID },
      { type: 'youtube', youtubeId: 'jNQXAC9IVRw', startSec: 5 },
    ],
  });

  const [{ segments }] = await server.db.select().from(items);
  expect(segments).toEqual([
    { id: ID, position: 0, type: 'text', text: ' Hello\n' },
    { id: expect.any(String), position: 1, type: 'table', rows: [['Wi-Fi', '']] },
    {
      id: expect.any(String),
      position: 2,
      type: 'photo',
      mediaId: ID,
      media: {
        id: ID,
        url: '/media/ab/full',
        mime: 'image/webp',
        bytes: 9,
        width: 4,
        height: 3,
        durationSec: null,
        pageName: 'a.jpg',
        previewUrl: '/media/ab/preview',
        thumbhash: 'AA==',
      },
    },
    {
      id: expect.any(String),
      position: 3,
      type: 'youtube',
      youtubeId: 'jNQXAC9IVRw',
      startSec: 5,
      youtubeTitle: 'Me at the zoo',
      thumbUrl: 'https://i.ytimg.com/vi/jNQXAC9IVRw/hqdefault.jpg',
    },
  ]);
});

test('publishes a YouTube link whose title is unavailable', async () => {
  const server = await createTestServer();

  const response = await publishItem(server, await insertUser(server), {
    segments: [{ type: 'youtube', youtubeId: 'aaaaaaaaaaa' }],
  });

  expect(response.body.segments[0].youtubeTitle).toBeNull();
});

test('a Board edit keeps a known YouTube title without asking again', async () => {
  const titles = ['First answer', 'Second answer'];
  const server = await createTestServer({
    youtubeClient: { fetchTitle: async () => titles.shift() },
  });
  const user = await insertUser(server);
  const segments = [{ type: 'youtube', youtubeId: 'aaaaaaaaaaa' }];
  const { body: board } = await publishItem(server, user, { kind: 'board', segments });

  const response = await replaceSegments(server, user, board, segments);

  expect(response.body.segments[0].youtubeTitle).toBe('First answer');
});

test('publishing makes an upload available to recipients', async () => {
  const server = await createTestServer();
  const user = await insertUser(server);
  const { url, segments } = await uploadPdf(server, user);

  await publishItem(server, user, { segments });

  expect((await request(server.app).get(url)).status).toBe(200);
});

test("refuses another user's upload, listing its id", async () => {
  const server = await createTestServer();
  await insertMediaRows(server, await insertUser(server), { count: 1, id: ID, kind: 'pdf' });

  const response = await publishItem(server, await insertUser(server), {
    segments: [{ type: 'pdf', mediaId: ID }],
  });

  expect(response.body).toMatchObject({ code: 'media_unavailable', mediaIds: [ID] });
});

test('attaches an upload to only one of several parallel items', async () => {
  const server = await createTestServer();
  const user = await insertUser(server);
  const { segments } = await uploadPdf(server, user);

  const counts = await countStatuses(5, (index) =>
    publishItem(server, user, { segments, phrase: `blue river ${index}` }),
  );

  expect(counts).toEqual({ 201: 1, 409: 4 });
});

test('refuses an upload of another kind than its segment', async () => {
  const server = await createTestServer();
  const user = await insertUser(server);
  await insertMediaRows(server, user, { count: 1, id: ID, kind: 'pdf' });

  const response = await publishItem(server, user, { segments: [{ type: 'video', mediaId: ID }] });

  expect(response.body.message).toBe('body.segments.0.mediaId: must refer to a video');
});

test('an upload stays attachable after its phrase was refused', async () => {
  const server = await createTestServer();
  const { owner, board } = await insertBoard(server);
  const { segments } = await uploadPdf(server, owner);
  await publishItem(server, owner, { segments, phrase: board.phrase }).expect(409);

  const response = await publishItem(server, owner, { segments });

  expect(response.status).toBe(201);
});

test('returns an item with media to parallel retries', async () => {
  const server = await createTestServer();
  const user = await insertUser(server);
  const { segments } = await uploadPdf(server, user);
  const key = randomUUID();

  const counts = await countStatuses(5, () =>
    publishItem(server, user, { segments }).set('Idempotency-Key', key),
  );

  expect(counts).toEqual({ 201: 5 });
});

test('a Board edit keeps serving the files that remain', async () => {
  const server = await createTestServer();
  const { owner, board } = await insertBoard(server);
  const { url, segments } = await uploadPdf(server, owner);
  const { body: editedBoard } = await replaceSegments(server, owner, board, segments);

  await replaceSegments(server, owner, editedBoard, [
    { type: 'text', text: 'Hi' },
    ...segments,
  ]).expect(200);

  expect((await request(server.app).get(url)).status).toBe(200);
});

test('a Board edit stops serving a removed file at once', async () => {
  const server = await createTestServer();
  const user = await insertUser(server);
  const { url, segments } = await uploadPdf(server, user);
  const { body: board } = await publishItem(server, user, { kind: 'board', segments });

  await replaceSegments(server, user, board).expect(200);

  expect((await request(server.app).get(url)).status).toBe(404);
});

test('deleting an item deletes its files', async () => {
  const server = await createTestServer();
  const user = await insertUser(server);
  const { segments } = await uploadPdf(server, user);
  const { body: post } = await publishItem(server, user, { segments });

  await deleteItem(server, user, post).expect(204);

  expect(await listStoredFiles(server)).toEqual([]);
});
