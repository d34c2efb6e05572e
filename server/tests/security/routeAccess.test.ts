import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createApp } from '../../src/app.js';
import { revokeAdminRole } from '../../src/services/userAdministration.js';
import { insertPasswordUser } from '../support/accounts.js';
import { insertUser } from '../support/factories.js';
import { createClient } from '../support/requests.js';
import { OPERATIONS, prepareRequest, sendRequest } from '../support/routeRequests.js';
import { createTestServer } from '../support/testServer.js';

/** The columns of `EXPECTED_STATUSES`, in order. */
const CALLERS = {
  stranger: {},
  tokenHolder: { hasItemToken: true },
  unverifiedTokenHolder: { hasItemToken: true, account: { emailVerified: false } },
  verifiedTokenHolder: { hasItemToken: true, account: {} },
  verifiedStranger: { account: {} },
  owner: { isOwner: true },
  admin: { account: { role: 'admin' } },
};

/** The item is unlisted and unreported, except where an admin route needs it in a queue. */
const EXPECTED_STATUSES = {
  getHealth: [200, 200, 200, 200, 200, 200, 200],
  signUp: [201, 201, 201, 201, 201, 201, 201],
  logIn: [200, 200, 200, 200, 200, 200, 200],
  logInWithGoogle: [200, 200, 200, 200, 200, 200, 200],
  logOut: [401, 401, 204, 204, 204, 204, 204],
  sendVerificationCode: [401, 401, 204, 204, 204, 204, 204],
  checkVerificationCode: [401, 401, 400, 200, 200, 200, 200],
  sendPasswordResetCode: [204, 204, 204, 204, 204, 204, 204],
  resetPassword: [200, 200, 200, 200, 200, 200, 200],
  changePassword: [401, 401, 204, 204, 204, 204, 204],
  getMe: [401, 401, 200, 200, 200, 200, 200],
  updateMe: [401, 401, 200, 200, 200, 200, 200],
  deleteMe: [401, 401, 204, 204, 204, 204, 204],
  uploadAvatar: [401, 401, 200, 200, 200, 200, 200],
  deleteAvatar: [401, 401, 200, 200, 200, 200, 200],
  uploadMedia: [401, 401, 403, 201, 201, 201, 201],
  downloadMedia: [200, 200, 200, 200, 200, 200, 200],
  lookUpItem: [200, 200, 200, 200, 200, 200, 200],
  publishItem: [401, 401, 403, 201, 201, 201, 201],
  getItem: [404, 200, 200, 200, 404, 200, 404],
  waitForItemChange: [404, 200, 200, 200, 404, 200, 404],
  replaceSegments: [401, 401, 404, 404, 404, 200, 404],
  extendBoard: [401, 401, 404, 404, 404, 200, 404],
  deleteItem: [401, 401, 404, 404, 404, 204, 404],
  listOwnedItems: [401, 401, 200, 200, 200, 200, 200],
  requestListing: [401, 401, 403, 404, 404, 201, 404],
  withdrawListing: [401, 401, 404, 404, 404, 204, 404],
  listListedPosts: [200, 200, 200, 200, 200, 200, 200],
  addVote: [401, 401, 403, 200, 404, 200, 404],
  deleteVote: [401, 401, 403, 200, 404, 200, 404],
  listComments: [404, 200, 200, 200, 404, 200, 404],
  createComment: [401, 401, 403, 201, 404, 201, 404],
  deleteComment: [401, 401, 404, 404, 404, 204, 204],
  createReport: [404, 201, 201, 201, 404, 201, 404],
  listPendingListings: [401, 401, 403, 403, 403, 403, 200],
  reviewListing: [401, 401, 403, 403, 403, 403, 200],
  listReportGroups: [401, 401, 403, 403, 403, 403, 200],
  dismissReports: [401, 401, 403, 403, 403, 403, 204],
  removeItem: [401, 401, 403, 403, 403, 403, 204],
  suspendUser: [401, 401, 403, 403, 403, 403, 204],
};

async function getStatus(server, operationId, { isOwner, account, hasItemToken }) {
  const { owner, itemToken, parts } = await prepareRequest(server, operationId);
  const email = `${randomUUID()}@example.com`;
  const otherUser = account && (await insertPasswordUser(server, { ...account, email }));
  const response = await sendRequest(server, operationId, parts, {
    user: isOwner ? owner : otherUser,
    itemToken: hasItemToken && itemToken,
  });
  return response.status;
}

test('the table has a row for every route that Express serves', async () => {
  const server = await createTestServer();

  const servedRoutes = createApp(server.context).router.stack.flatMap(({ route }) =>
    Object.keys(route?.methods ?? {}).map((method) => `${method} ${route.path}`),
  );

  const tableRoutes = Object.keys(EXPECTED_STATUSES)
    .map((operationId) => OPERATIONS[operationId])
    .map(({ method, path }) => `${method} ${path.replace(/\{(\w+)\}/g, ':$1')}`);
  expect(tableRoutes.sort()).toEqual(servedRoutes.sort());
});

test.each(Object.entries(EXPECTED_STATUSES))(
  '%s answers each caller as the table says',
  async (operationId, expectedStatuses) => {
    const server = await createTestServer();

    const statuses = [];
    for (const [name, caller] of Object.entries(CALLERS))
      statuses.push([name, await getStatus(server, operationId, caller)]);

    expect(statuses).toEqual(
      Object.keys(CALLERS).map((name, index) => [name, expectedStatuses[index]]),
    );
  },
);

test("a demoted admin's existing token gets 403", async () => {
  const server = await createTestServer();
  const admin = await insertUser(server, { role: 'admin' });
  await createClient(server, admin).get('/admin/listings').expect(200);

  await revokeAdminRole(server.db, admin.email);

  expect((await createClient(server, admin).get('/admin/listings')).status).toBe(403);
});
