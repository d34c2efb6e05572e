import { once } from 'node:events';

import express from 'express';
import { expect, test } from 'vitest';

import { startHttpServer, stopHttpServer } from '../src/httpServer.js';

async function startPendingRequest() {
  const server = await startHttpServer(
    express().use(() => undefined),
    { host: '127.0.0.1', port: 0 },
  );
  const result = fetch(`http://127.0.0.1:${server.address().port}`).then(
    (response) => response.text(),
    () => 'connection closed',
  );
  const [, response] = await once(server, 'request');
  return { server, response, result };
}

test('lets a request in progress finish', async () => {
  const { server, response, result } = await startPendingRequest();

  const stopping = stopHttpServer(server, 600_000);
  response.end('finished');
  await stopping;

  expect(await result).toBe('finished');
});

test('ends a request that outlasts the grace period', async () => {
  const { server, result } = await startPendingRequest();

  await stopHttpServer(server, 10);

  expect(await result).toBe('connection closed');
});
