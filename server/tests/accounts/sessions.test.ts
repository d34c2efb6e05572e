import { expect, test } from 'vitest';

import { sessions } from '../../src/models/users.js';
import { insertUser } from '../support/factories.js';
import { createClient } from '../support/requests.js';
import { createTestServer } from '../support/testServer.js';

test.each([
  ['expires', (server) => server.clock.advanceTime({ days: 90 })],
  ['loses its session', (server) => server.db.delete(sessions)],
])('refuses a token that was accepted before, once it %s', async (_name, endSession) => {
  const server = await createTestServer();
  const client = createClient(server, await insertUser(server));
  await client.get('/me').expect(200);

  await endSession(server);

  expect((await client.get('/me')).status).toBe(401);
});
