import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { reports } from '../../src/models/reports.js';
import { insertBoard, insertPost } from '../support/factories.js';
import {
  createAdminClient,
  fetchAllPages,
  insertComment,
  insertReports,
} from '../support/moderation.js';
import { countOutcomes, createClient, sendInParallel } from '../support/requests.js';
import { createTestServer } from '../support/testServer.js';

const DEVICE_ID = '00000000-0000-4000-8000-000000000001';

function sendReport(server, item, { deviceId = DEVICE_ID, ...fields } = {}) {
  return createClient(server)
    .post('/reports')
    .set({ 'X-Item-Token': item.itemToken, 'X-Device-Id': deviceId })
    .send({ itemId: item.id, reason: 'spam', ...fields });
}

async function getQueue(server) {
  const admin = await createAdminClient(server);
  return (await admin.get('/admin/reports').expect(200)).body.items;
}

async function createDismissedReport() {
  const server = await createTestServer();
  const { owner, board } = await insertBoard(server);
  await sendReport(server, board);
  const admin = await createAdminClient(server);
  await admin.post(`/admin/items/${board.id}/dismiss-reports`).expect(204);
  server.clock.advanceTime({ minutes: 1 });
  return { server, owner, board, admin };
}

test('groups the reports of an item and of its comments', async () => {
  const server = await createTestServer({ now: '2030-01-01T00:00:00Z' });
  const { owner, post } = await insertPost(server);
  const { comment } = await insertComment(server, post.id, { text: 'Rude' });
  await sendReport(server, post, { text: ' ' }).expect(201);
  server.clock.advanceTime({ minutes: 1 });
  await sendReport(server, post, { commentId: comment.id, reason: 'abuse', text: 'Insult' });

  const queue = await getQueue(server);

  expect(queue).toMatchObject([
    {
      itemId: post.id,
      title: 'Trip notes',
      author: { id: owner.id },
      reportCount: 2,
      reasonCounts: { spam: 1, abuse: 1, illegal: 0, other: 0 },
      lastReportedAt: '2030-01-01T00:01:00.000Z',
      recentReports: [
        { reason: 'abuse', text: 'Insult', commentId: comment.id },
        { reason: 'spam', text: null, commentId: null },
      ],
      reportedComments: [{ text: 'Rude' }],
    },
  ]);
});

test('1,000 reports make one queue entry and remove nothing', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server, { phrase: 'blue river seven' });

  for (let networkIndex = 0; networkIndex < 20; networkIndex += 1) {
    await sendInParallel(50, () =>
      sendReport(server, post, { deviceId: randomUUID() }).set(
        'X-Forwarded-For',
        `203.0.113.${networkIndex}`,
      ),
    );
  }

  expect(await getQueue(server)).toMatchObject([
    { reportCount: 1000, recentReports: { length: 5 } },
  ]);
  await createClient(server).post('/lookup').send({ phrase: 'blue river seven' }).expect(200);
});

test('stores one report for duplicates from a device', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server);

  const responses = await sendInParallel(5, () => sendReport(server, post));

  const rows = await server.db.select({ id: reports.id }).from(reports);
  expect(rows).toHaveLength(1);
  expect(responses.map(({ body }) => body)).toEqual(Array(5).fill(rows[0]));
});

test('refuses to report a comment of another item', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server);
  const { comment } = await insertComment(server, (await insertPost(server)).post.id);

  const response = await sendReport(server, post, { commentId: comment.id });

  expect(response.status).toBe(404);
});

test.each([
  [20, 'one device', () => DEVICE_ID],
  [200, 'one network with rotating device ids', randomUUID],
])('accepts %i reports an hour from %s', async (limit, _description, getDeviceId) => {
  const server = await createTestServer();
  const { post } = await insertPost(server);

  const responses = await sendInParallel(limit + 2, () =>
    sendReport(server, post, { deviceId: getDeviceId() }),
  );

  expect(countOutcomes(responses)).toEqual({ 201: limit, rate_limited: 2 });
});

test('a duplicate does not reopen a dismissed report', async () => {
  const { server, board } = await createDismissedReport();

  await sendReport(server, board).expect(201);

  expect(await getQueue(server)).toEqual([]);
});

test('a device can report a Board again after it changes', async () => {
  const { server, owner, board } = await createDismissedReport();
  await createClient(server, owner)
    .patch(`/items/${board.id}/segments`)
    .send({ expectedVersion: 1, segments: [{ type: 'text', text: 'Worse' }] });

  await sendReport(server, board, { reason: 'abuse' });

  expect(await getQueue(server)).toMatchObject([{ recentReports: [{ reason: 'abuse' }] }]);
});

test("a dismissal ends the admin's access to an unlisted item", async () => {
  const { board, admin } = await createDismissedReport();

  const response = await admin.get(`/items/${board.id}`);

  expect(response.status).toBe(404);
});

test.each(['dismiss-reports', 'remove'])('%s after a dismissal is refused', async (action) => {
  const { board, admin } = await createDismissedReport();

  const response = await admin.post(`/admin/items/${board.id}/${action}`);

  expect(response.body.code).toBe('already_reviewed');
});

test('the queue omits an expired item', async () => {
  const server = await createTestServer();
  const { post } = await insertPost(server, { expiresAt: server.clock.now() });
  await insertReports(server, post.id);

  const queue = await getQueue(server);

  expect(queue).toEqual([]);
});

test('the queue pages by the oldest open report of each item', async () => {
  const server = await createTestServer();
  for (let index = 0; index < 22; index += 1) {
    const { post } = await insertPost(server, { title: String(index) });
    await insertReports(server, post.id, { count: 2 });
    await insertReports(server, post.id, { createdAt: new Date('2030-01-01T12:00:00Z') });
    server.clock.advanceTime({ seconds: 1 });
  }

  const pages = await fetchAllPages(await createAdminClient(server), '/admin/reports');

  expect(pages[1].map(({ title }) => title)).toEqual(['20', '21']);
});
