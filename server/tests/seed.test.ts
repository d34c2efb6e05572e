import { rm } from 'node:fs/promises';
import path from 'node:path';

import request from 'supertest';
import { expect, test } from 'vitest';

import { seedDatabase } from '../dev/seed/seedDatabase.js';
import { items } from '../src/models/items.js';
import { createTestServer } from './support/testServer.js';

// Seeding renders and encodes about twenty pictures.
const OPTIONS = { timeout: 120_000 };

async function createSeededServer() {
  const server = await createTestServer();
  await seedDatabase(server.context);
  return server;
}

function lookUpPhrase(server, phrase: string) {
  return request(server.app).post('/lookup').send({ phrase });
}

test('changes nothing on a second run', OPTIONS, async () => {
  const server = await createSeededServer();
  const firstItems = await server.db.select().from(items).orderBy(items.id);

  await seedDatabase(server.context);

  expect(await server.db.select().from(items).orderBy(items.id)).toEqual(firstItems);
});

test('publishes a sample again once it has expired', OPTIONS, async () => {
  const server = await createSeededServer();
  server.clock.advanceTime({ hours: 60 });

  await seedDatabase(server.context);

  expect((await lookUpPhrase(server, 'quiet pine cabin')).status).toBe(200);
});

test('publishes a sample again once its files are gone', OPTIONS, async () => {
  const server = await createSeededServer();
  const getPhotoUrl = async () =>
    (await lookUpPhrase(server, 'blue river seven')).body.segments[0].media.url;
  await rm(path.join(server.mediaDirectory, (await getPhotoUrl()).split('/')[2]), {
    recursive: true,
  });

  await seedDatabase(server.context);

  expect((await request(server.app).get(await getPhotoUrl())).status).toBe(200);
});
