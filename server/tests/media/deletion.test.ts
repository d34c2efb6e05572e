import { rm } from 'node:fs/promises';
import path from 'node:path';

import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { media } from '../../src/models/media.js';
import { deleteMedia } from '../../src/services/mediaDeletion.js';
import { createPdf } from '../fixtures/documents.js';
import { insertUser } from '../support/factories.js';
import {
  insertMediaRows,
  listStoredFiles,
  uploadFile,
  uploadToNewServer,
} from '../support/media.js';
import { createTestServer } from '../support/testServer.js';

test('deletes the files and the row of matching media only', async () => {
  const { server, user, response: deleted } = await uploadToNewServer(createPdf());
  await uploadFile(server, user, createPdf());

  await deleteMedia(server.context, eq(media.id, deleted.body.id));

  const [{ publicId }] = await server.db.select().from(media);
  expect(await listStoredFiles(server)).toEqual([`${publicId}/`, `${publicId}/full`]);
});

test('keeps the row while the media volume is not mounted', async () => {
  const { server } = await uploadToNewServer(createPdf());
  await rm(path.join(server.mediaDirectory, 'storage-id'));

  await deleteMedia(server.context, sql`true`);

  expect(await server.db.select({ state: media.state }).from(media)).toEqual([
    { state: 'deleting' },
  ]);
});

test('continues through every batch past a file that cannot be deleted', async () => {
  const server = await createTestServer();
  const [undeletable] = await insertMediaRows(server, await insertUser(server), { count: 450 });
  const mediaStorage = {
    async deleteFiles(publicId) {
      if (publicId === undeletable.publicId) throw new Error('EACCES');
    },
  };

  await deleteMedia({ ...server.context, mediaStorage }, sql`true`);

  expect(await server.db.select({ id: media.id }).from(media)).toEqual([{ id: undeletable.id }]);
});
