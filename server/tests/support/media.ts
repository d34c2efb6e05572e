import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request as createHttpRequest } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import { eq } from 'drizzle-orm';
import request from 'supertest';
import { onTestFinished, vi } from 'vitest';

import { media } from '../../src/models/media.js';
import { insertPost, insertUser, type TestUser } from './factories.js';
import { createTestServer, type TestServer } from './testServer.js';

const BOUNDARY = 'test-boundary';

export function uploadFile(
  server: { url: string },
  user: { token: string },
  content: Buffer,
  { fileName = 'file', route = '/media' } = {},
) {
  return request(server.url)
    .post(route)
    .auth(user.token, { type: 'bearer' })
    .attach('file', content, fileName);
}

/** Uploads `content` as a new user of a new server. */
export async function uploadToNewServer(content: Buffer, options = {}) {
  const server = await createTestServer();
  const user = await insertUser(server);
  const response = await uploadFile(server, user, content, options);
  const downloadFile = async (url = response.body.url) => {
    const download = await fetch(server.url + url, {
      headers: { Authorization: `Bearer ${user.token}` },
    });
    return Buffer.from(await download.arrayBuffer());
  };
  return { server, user, response, downloadFile };
}

/** Uploads `content` and attaches it to a live Post that expires in 24 hours. */
export async function insertAttachedMedia(server: TestServer, content: Buffer, options = {}) {
  const { owner, post } = await insertPost(server);
  const { body } = await uploadFile(server, owner, content, options).expect(201);
  await server.db
    .update(media)
    .set({ state: 'attached', itemId: post.id })
    .where(eq(media.id, body.id));
  return { owner, post, file: body };
}

/** Inserts rows without files, to fill a quota. */
export async function insertMediaRows(server: TestServer, owner: TestUser, { count, ...columns }) {
  const now = server.clock.now();
  const rows = Array.from({ length: count }, () => ({
    publicId: crypto.randomUUID().replaceAll('-', ''),
    ownerId: owner.id,
    state: 'ready',
    createdAt: now,
    updatedAt: now,
    ...columns,
  }));
  return server.db.insert(media).values(rows).returning();
}

/** Lists `<publicId>/` and `<publicId>/<variant>` for everything in the media directory. */
export async function listStoredFiles({ mediaDirectory }: { mediaDirectory: string }) {
  const entries = await readdir(mediaDirectory, { recursive: true });
  return entries
    .filter((entry) => entry !== 'storage-id')
    .map((entry) => (entry.includes(path.sep) ? entry : `${entry}/`))
    .sort();
}

/** Sends only the headers of an upload, and resolves once the server has admitted it. */
export async function startUpload(
  server: { url: string; mediaDirectory: string },
  user: { token: string },
  content: Buffer,
) {
  const body = Buffer.concat([
    Buffer.from(
      `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n`,
    ),
    content,
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);
  const existingNames = await readdir(server.mediaDirectory);
  const httpRequest = createHttpRequest(`${server.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': `multipart/form-data; boundary=${BOUNDARY}`,
      'Content-Length': body.length,
    },
  });
  onTestFinished(() => void httpRequest.destroy());
  const response = once(httpRequest, 'response').then(
    async ([message]) => ({ status: message.statusCode, body: await json(message) }),
    (error) => ({ error }),
  );
  httpRequest.on('error', () => undefined).flushHeaders();
  const publicId = await vi.waitUntil(
    async () =>
      (await readdir(server.mediaDirectory)).find((name) => !existingNames.includes(name)),
    { timeout: 20_000 },
  );

  let sentBytes = 0;
  return {
    directory: path.join(server.mediaDirectory, publicId),
    response,
    sendBytes: (byteCount: number) =>
      httpRequest.write(body.subarray(sentBytes, (sentBytes += byteCount))),
    abortUpload: () => httpRequest.destroy(),
    finishUpload() {
      httpRequest.end(body.subarray(sentBytes));
      return response;
    },
  };
}
