import { expect, test } from 'vitest';

import { insertPost } from '../support/factories.js';
import { createRecipientClient } from '../support/moderation.js';
import { createClient, sendInParallel } from '../support/requests.js';
import { createTestServer } from '../support/testServer.js';

test('counts parallel votes of one user once', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server);
  const voter = await createRecipientClient(server, post);

  const responses = await sendInParallel(10, () => voter.put(`/items/${post.id}/vote`));

  expect(responses.map(({ body }) => body)).toEqual(
    Array(10).fill({ voteCount: 1, hasVoted: true }),
  );
});

test('counts every parallel vote of different users', async () => {
  const server = await createTestServer();
  const { owner, post } = await insertPost(server);
  const voters = await sendInParallel(30, () => createRecipientClient(server, post));

  await Promise.all(voters.map((voter) => voter.put(`/items/${post.id}/vote`)));

  expect((await createClient(server, owner).get(`/items/${post.id}`)).body.voteCount).toBe(30);
});

test("withdraws only the caller's vote, and only once", async () => {
  const server = await createTestServer();
  const { owner, post } = await insertPost(server);
  const voter = await createRecipientClient(server, post);
  await createClient(server, owner).put(`/items/${post.id}/vote`);
  await voter.put(`/items/${post.id}/vote`);
  await voter.delete(`/items/${post.id}/vote`);

  const response = await voter.delete(`/items/${post.id}/vote`);

  expect(response.body).toEqual({ voteCount: 1, hasVoted: false });
});

test('refuses a vote on an expired item', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server, { expiresAt: server.clock.now() });
  const voter = await createRecipientClient(server, post);

  const response = await voter.put(`/items/${post.id}/vote`);

  expect(response.status).toBe(404);
});
