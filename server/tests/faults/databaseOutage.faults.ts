import { randomUUID } from 'node:crypto';

import request from 'supertest';
import { expect, test } from 'vitest';

import { items } from '../../src/models/items.js';
import { createPdf } from '../fixtures/documents.js';
import { insertUser } from '../support/factories.js';
import { lookUpPhrase, publishItem, replaceSegments } from '../support/items.js';
import { startUpload, uploadFile } from '../support/media.js';
import { countOutcomes } from '../support/requests.js';
import {
  getOutcome,
  isPdfServed,
  PHRASE,
  publishWithPdf,
  sendRequest,
  uploadPdfSegment,
} from './support/api.js';
import { setBreakpoint } from './support/breakpoint.js';
import { createDeployment, findStorageMismatches } from './support/deployment.js';
import { startFaultProxy } from './support/faultProxy.js';

async function startProxiedDeployment() {
  const deployment = await createDeployment();
  const database = await startFaultProxy(deployment.databaseUrl);
  const instance = await deployment.startInstanceAndCleanUp({ DATABASE_URL: database.url });
  return { deployment, database, instance, user: await insertUser(deployment) };
}

function waitForRecovery(instance) {
  return expect.poll(() => getOutcome(request(instance.url).get('/health'))).toBe(200);
}

test('every kind of request answers 503 during an outage', async () => {
  const { database, instance, user } = await startProxiedDeployment();
  const board = await publishWithPdf(instance, user, { kind: 'board' });

  database.cutConnections();

  const responses = await Promise.all([
    request(instance.url).get('/health'),
    request(instance.url).get('/discover?lang=en'),
    request(instance.url).get(board.segments[0].media.url),
    request(instance.url).post('/auth/login').send({ email: user.email, password: 'any password' }),
    lookUpPhrase(instance, PHRASE),
    publishItem(instance, user),
    uploadFile(instance, user, createPdf()),
    sendRequest(instance, user, 'get', '/me'),
    sendRequest(
      instance,
      user,
      'get',
      `/items/${board.id}/changes?version=1&expiresAt=${board.expiresAt}`,
    ),
  ]);
  expect(countOutcomes(responses)).toEqual({ service_unavailable: 9 });
});

test('the server recovers without a restart from an outage that hit every pooled transaction', async () => {
  const { deployment, database, instance, user } = await startProxiedDeployment();
  const listing = { category: 'art', language: 'en' };
  const breakpoint = await setBreakpoint(deployment, 'insert on listings');
  const outcomes = Array.from({ length: 5 }, (_, index) =>
    getOutcome(
      publishItem(instance, user, { phrase: `blue river ${index}`, listing }).set(
        'X-Forwarded-For',
        `192.0.2.${index}`,
      ),
    ),
  );
  await breakpoint.waitForBlockedCount(5);

  database.cutConnections();
  expect(await Promise.all(outcomes)).toEqual([503, 503, 503, 503, 503]);
  await breakpoint.resumeRequests();
  database.restoreConnections();

  await waitForRecovery(instance);
  expect((await publishItem(instance, user, { listing })).status).toBe(201);
  expect(await deployment.db.$count(items)).toBe(1);
});

test('live updates resume after an outage', async () => {
  const { database, instance, user } = await startProxiedDeployment();
  const { body: board } = await publishItem(instance, user, { kind: 'board' });
  database.cutConnections();
  await lookUpPhrase(instance, PHRASE).expect(503);
  database.restoreConnections();
  await waitForRecovery(instance);
  const route = `/items/${board.id}/changes?version=1&expiresAt=${board.expiresAt}`;
  const change = sendRequest(instance, user, 'get', route).then(({ body }) => body);
  await lookUpPhrase(instance, PHRASE).expect(200);

  await replaceSegments(instance, user, board, [{ type: 'text', text: 'Edited' }]).expect(200);

  expect((await change).version).toBe(2);
});

test('an upload that ends during an outage answers 503 and leaves no unrecorded file', async () => {
  const { deployment, database, instance, user } = await startProxiedDeployment();
  const upload = await startUpload(instance, user, createPdf());
  await expect.poll(() => findStorageMismatches(deployment)).toEqual([]);

  database.cutConnections();

  expect((await upload.finishUpload()).status).toBe(503);
  expect(await findStorageMismatches(deployment)).toEqual([]);
});

test('a publish whose commit is applied but not confirmed is not duplicated by its retry', async () => {
  const { deployment, database, instance, user } = await startProxiedDeployment();
  const segments = [await uploadPdfSegment(instance, user)];
  const headers = { 'Idempotency-Key': randomUUID() };
  database.dropReplyTo('commit');
  await publishItem(instance, user, { segments }).set(headers).expect(503);

  const retry = await publishItem(instance, user, { segments }).set(headers);

  expect(await isPdfServed(instance, retry.body)).toBe(true);
  expect(await deployment.db.$count(items)).toBe(1);
});
