import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { insertPost, insertUser } from '../support/factories.js';
import { countStatuses, deleteItem, publishItem } from '../support/items.js';
import { createTestServer } from '../support/testServer.js';

async function createServerWithLimit(publishLimitPerHour) {
  const server = await createTestServer({ config: { publishLimitPerHour } });
  return { server, user: await insertUser(server) };
}

function publishDistinctItems(server, user, count) {
  return countStatuses(count, () => publishItem(server, user, { phrase: randomUUID() }));
}

test('accepts exactly the limit of parallel publishes', async () => {
  const { server, user } = await createServerWithLimit(5);

  const counts = await publishDistinctItems(server, user, 30);

  expect(counts).toEqual({ 201: 5, 429: 25 });
});

test('grants the whole limit again after an hour', async () => {
  const { server, user } = await createServerWithLimit(2);
  await publishDistinctItems(server, user, 2);
  server.clock.advanceTime({ hours: 1 });

  const counts = await publishDistinctItems(server, user, 3);

  expect(counts).toEqual({ 201: 2, 429: 1 });
});

test('limits each account separately', async () => {
  const { server, user } = await createServerWithLimit(1);
  await publishDistinctItems(server, user, 1);

  const response = await publishItem(server, await insertUser(server));

  expect(response.status).toBe(201);
});

test('deleting an item does not make room', async () => {
  const { server, user } = await createServerWithLimit(1);
  await deleteItem(server, user, (await publishItem(server, user)).body).expect(204);
  server.clock.advanceTime({ minutes: 20 });

  const response = await publishItem(server, user);

  expect([response.status, response.headers['retry-after']]).toEqual([429, '2400']);
});

test('a replayed request is not counted', async () => {
  const { server, user } = await createServerWithLimit(2);
  const key = randomUUID();
  await countStatuses(3, () => publishItem(server, user).set('Idempotency-Key', key));

  const counts = await publishDistinctItems(server, user, 2);

  expect(counts).toEqual({ 201: 1, 429: 1 });
});

test('replays a request at the limit', async () => {
  const { server, user } = await createServerWithLimit(1);
  const key = randomUUID();

  const counts = await countStatuses(2, () =>
    publishItem(server, user).set('Idempotency-Key', key),
  );

  expect(counts).toEqual({ 201: 2 });
});

test('does not reveal a taken phrase at the limit', async () => {
  const { server, user } = await createServerWithLimit(1);
  await insertPost(server, { phrase: 'blue river seven' });
  await publishDistinctItems(server, user, 1);

  const response = await publishItem(server, user);

  expect(response.body.code).toBe('rate_limited');
});
