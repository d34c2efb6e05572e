import { rm } from 'node:fs/promises';

import request from 'supertest';
import { expect, test } from 'vitest';

import { replaceDatabaseName } from '../dev/databaseAdmin.js';
import { createTestServer } from './support/testServer.js';

test('answers 200 when the database and the storage answer', async () => {
  const server = await createTestServer();

  const response = await request(server.app).get('/health');

  expect(response.status).toBe(200);
});

test('answers 503 when the media directory is gone', async () => {
  const server = await createTestServer();
  await rm(server.mediaDirectory, { recursive: true });

  const response = await request(server.app).get('/health');

  expect(response.status).toBe(503);
});

test('answers 503 when the database is unreachable', async () => {
  const server = await createTestServer();
  const instance = await server.startInstance({
    databaseUrl: replaceDatabaseName(server.databaseUrl, 'sayso_missing_database'),
  });

  const response = await request(instance.app).get('/health');

  expect(response.status).toBe(503);
});
