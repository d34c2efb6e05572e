import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { items } from '../../src/models/items.js';
import { media } from '../../src/models/media.js';
import { createPdf } from '../fixtures/documents.js';
import { lookUpPhrase, publishItem, replaceSegments } from '../support/items.js';
import { listStoredFiles, startUpload, uploadFile } from '../support/media.js';
import {
  getOutcome,
  isPdfServed,
  PHRASE,
  publishWithPdf,
  sendRequest,
  uploadPdfSegment,
} from './support/api.js';
import { setBreakpoint } from './support/breakpoint.js';
import { backdateUploads, findStorageMismatches, startDeployment } from './support/deployment.js';
import { waitUntil } from './support/instance.js';

async function expectNoMedia(deployment) {
  expect(await listStoredFiles(deployment)).toEqual([]);
  expect(await deployment.db.$count(media)).toBe(0);
}

test('every acknowledged write survives a kill', async () => {
  const { deployment, instance, user } = await startDeployment();
  const { body: board } = await publishItem(instance, user, { kind: 'board' });
  await replaceSegments(instance, user, board, [await uploadPdfSegment(instance, user)]).expect(
    200,
  );

  await instance.stopProcess('SIGKILL');

  const restarted = await deployment.startInstanceAndCleanUp();
  expect(await isPdfServed(restarted, (await lookUpPhrase(restarted, PHRASE)).body)).toBe(true);
});

test('cleanup deletes the partial file of an upload that a kill interrupted', async () => {
  const { deployment, instance, user } = await startDeployment();
  const upload = await startUpload(instance, user, createPdf());
  upload.sendBytes(300);
  await waitUntil(async () => (await listStoredFiles(deployment)).length === 2);

  await instance.stopProcess('SIGKILL');
  await backdateUploads(deployment);
  await deployment.startInstanceAndCleanUp();

  await expectNoMedia(deployment);
});

test('cleanup deletes a processed upload that a kill left unacknowledged', async () => {
  const { deployment, instance, user } = await startDeployment();
  const breakpoint = await setBreakpoint(deployment, 'update on media');
  const outcome = getOutcome(uploadFile(instance, user, createPdf()));

  await breakpoint.killInstance(instance);
  await backdateUploads(deployment);
  await deployment.startInstanceAndCleanUp();

  expect(await outcome).toBe('no response');
  await expectNoMedia(deployment);
});

test('a publish that a kill interrupted succeeds once when it is retried', async () => {
  const { deployment, instance, user } = await startDeployment();
  const post = {
    segments: [await uploadPdfSegment(instance, user)],
    listing: { category: 'art', language: 'en' },
  };
  const headers = { 'Idempotency-Key': randomUUID() };
  const breakpoint = await setBreakpoint(deployment, 'insert on listings');
  void getOutcome(publishItem(instance, user, post).set(headers));
  await breakpoint.killInstance(instance);
  const restarted = await deployment.startInstanceAndCleanUp();

  const retry = await publishItem(restarted, user, post).set(headers);

  expect(await isPdfServed(restarted, retry.body)).toBe(true);
  expect(await deployment.db.$count(items)).toBe(1);
});

test.each(['update on items', 'update on media'])(
  'a Board edit killed at its %s leaves the previous version whole',
  async (event) => {
    const { deployment, instance, user } = await startDeployment();
    const board = await publishWithPdf(instance, user, { kind: 'board' });
    const segments = [await uploadPdfSegment(instance, user)];
    const breakpoint = await setBreakpoint(deployment, event);
    void getOutcome(replaceSegments(instance, user, board, segments));

    await breakpoint.killInstance(instance);

    const restarted = await deployment.startInstanceAndCleanUp();
    expect((await lookUpPhrase(restarted, PHRASE)).body).toEqual(board);
    expect(await isPdfServed(restarted, board)).toBe(true);
    expect(await findStorageMismatches(deployment)).toEqual([]);
  },
);

test('an account deletion killed before its commit deletes nothing', async () => {
  const { deployment, instance, user } = await startDeployment();
  await publishWithPdf(instance, user);
  const breakpoint = await setBreakpoint(deployment, 'delete on items');
  void getOutcome(sendRequest(instance, user, 'delete', '/me'));

  await breakpoint.killInstance(instance);

  const restarted = await deployment.startInstanceAndCleanUp();
  expect(await isPdfServed(restarted, (await lookUpPhrase(restarted, PHRASE)).body)).toBe(true);
});

test.each(['update of state on media', 'delete on media'])(
  'cleanup finishes an account deletion killed at its %s',
  async (event) => {
    const { deployment, instance, user } = await startDeployment();
    await publishWithPdf(instance, user);
    await uploadPdfSegment(instance, user);
    const breakpoint = await setBreakpoint(deployment, event);
    void getOutcome(sendRequest(instance, user, 'delete', '/me'));

    await breakpoint.killInstance(instance);
    await deployment.startInstanceAndCleanUp();

    await expectNoMedia(deployment);
  },
);

test.each(['delete on items', 'update of state on media', 'delete on media'])(
  'the next cleanup finishes a cleanup killed at its %s',
  async (event) => {
    const { deployment, instance, user } = await startDeployment();
    await publishWithPdf(instance, user);
    await deployment.db.update(items).set({ expiresAt: new Date(0) });
    const breakpoint = await setBreakpoint(deployment, event);

    await breakpoint.killInstance(await deployment.startInstance());
    await deployment.startInstanceAndCleanUp();

    expect(await deployment.db.$count(items)).toBe(0);
    await expectNoMedia(deployment);
  },
);
