import { expect, test } from 'vitest';

import { insertPasswordUser, logIn } from '../support/accounts.js';
import { countOutcomes, createClient, sendInParallel } from '../support/requests.js';
import { createTestServer } from '../support/testServer.js';

test.each([
  [1, { 204: 300, rate_limited: 2 }],
  [2, { 204: 302 }],
])('limits the mail of one network with the multiplier %i', async (multiplier, expected) => {
  const server = await createTestServer({ config: { networkLimitMultiplier: multiplier } });

  const responses = await sendInParallel(302, (index) =>
    createClient(server)
      .post('/auth/password/forgot')
      .send({ email: `user${index}@example.com` }),
  );

  expect(countOutcomes(responses)).toEqual(expected);
});

test('the multiplier does not loosen the limit on wrong passwords', async () => {
  const server = await createTestServer({ config: { networkLimitMultiplier: 100 } });
  await insertPasswordUser(server);

  const responses = await sendInParallel(12, () => logIn(server, { password: 'wrong password' }));

  expect(countOutcomes(responses)).toEqual({ invalid_credentials: 10, rate_limited: 2 });
});
