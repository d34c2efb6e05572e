import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { media } from '../../src/models/media.js';
import { createPdf } from '../fixtures/documents.js';
import { createJpeg } from '../fixtures/images.js';
import { insertBoard, insertUser } from '../support/factories.js';
import { extendBoard, lookUpPhrase, publishItem } from '../support/items.js';
import { insertMediaRows, listStoredFiles, startUpload, uploadFile } from '../support/media.js';
import { countOutcomes, sendInParallel } from '../support/requests.js';
import { getOutcome, isPdfServed, PHRASE, sendRequest, uploadPdfSegment } from './support/api.js';
import { setBreakpoint } from './support/breakpoint.js';
import { backdateUploads, startDeployment } from './support/deployment.js';

test('one of 20 publishes of a phrase on two instances wins', async () => {
  const { deployment, instance } = await startDeployment();
  const instances = [instance, await deployment.startInstance()];
  const users = await sendInParallel(20, () => insertUser(deployment));

  const responses = await Promise.all(
    users.map((user, index) =>
      publishItem(instances[index % 2], user).set('X-Forwarded-For', `192.0.2.${index}`),
    ),
  );

  expect(countOutcomes(responses)).toEqual({ 201: 1, phrase_taken: 19 });
  expect((await lookUpPhrase(instance, PHRASE)).body.id).toBe(
    responses.find(({ ok }) => ok).body.id,
  );
});

test('cleanup keeps an old upload that a publish is attaching', async () => {
  const { deployment, instance, user } = await startDeployment();
  const segments = [await uploadPdfSegment(instance, user)];
  await backdateUploads(deployment);
  const breakpoint = await setBreakpoint(deployment, 'update of item_id on media');
  const post = publishItem(instance, user, { segments }).then(({ body }) => body);
  await breakpoint.waitForBlockedCount();

  const cleaner = await deployment.startInstance();
  await breakpoint.waitForBlockedCount(2);
  await breakpoint.resumeRequests();
  await cleaner.waitForLogEntry('Cleanup finished');

  expect(await isPdfServed(instance, await post)).toBe(true);
});

test('a publish cannot attach an upload that cleanup is deleting', async () => {
  const { deployment, instance, user } = await startDeployment();
  const segment = await uploadPdfSegment(instance, user);
  await backdateUploads(deployment);
  const breakpoint = await setBreakpoint(deployment, 'delete on media');
  await deployment.startInstance();
  await breakpoint.waitForBlockedCount();

  const response = await publishItem(instance, user, { segments: [segment] });

  expect(response.body).toMatchObject({ code: 'media_unavailable', mediaIds: [segment.mediaId] });
});

test('an extension in progress at the expiry keeps its Board from cleanup and its phrase from a rival', async () => {
  const { deployment, instance, user } = await startDeployment();
  const breakpoint = await setBreakpoint(deployment, 'update of expires_at on items');
  const { owner, board } = await insertBoard(deployment, {
    phrase: PHRASE,
    expiresAt: new Date(Date.now() + 5000),
  });
  const extension = getOutcome(extendBoard(instance, owner, board));
  await breakpoint.waitForBlockedCount();
  await sleep(board.expiresAt.getTime() - Date.now() + 1);

  const rivalPublish = getOutcome(publishItem(instance, user));
  await (await deployment.startInstance()).waitForLogEntry('Cleanup finished');
  await breakpoint.resumeRequests();

  expect([await extension, await rivalPublish]).toEqual([200, 409]);
  expect((await lookUpPhrase(instance, PHRASE)).body.id).toBe(board.id);
});

test('an upload whose account is deleted on another instance fails and keeps nothing', async () => {
  const { deployment, instance, user } = await startDeployment();
  const other = await deployment.startInstance();
  const upload = await startUpload(instance, user, createPdf());
  upload.sendBytes(300);

  await sendRequest(other, user, 'delete', '/me').expect(204);

  expect((await upload.finishUpload()).status).toBe(404);
  expect(await listStoredFiles(deployment)).toEqual([]);
  expect(await deployment.db.$count(media)).toBe(0);
});

test('an account deletion amid 20 uploads leaves no file and causes no server error', async () => {
  const { deployment, instance, user } = await startDeployment();
  const other = await deployment.startInstance();
  const photo = await createJpeg({ width: 800, height: 600 });
  const uploads = Array.from({ length: 20 }, () => getOutcome(uploadFile(instance, user, photo)));
  await Promise.race(uploads);

  await sendRequest(other, user, 'delete', '/me').expect(204);

  expect((await Promise.all(uploads)).filter((status) => status >= 500)).toEqual([]);
  expect(await listStoredFiles(deployment)).toEqual([]);
  expect(await deployment.db.$count(media)).toBe(0);
});

test('parallel uploads on two instances stop exactly at the quota', async () => {
  const { deployment, instance, user } = await startDeployment();
  const instances = [instance, await deployment.startInstance()];
  await insertMediaRows(deployment, user, { count: 995 });

  const responses = await sendInParallel(20, (index) =>
    uploadFile(instances[index % 2], user, createPdf()),
  );

  expect(countOutcomes(responses)).toEqual({ 201: 5, quota_exceeded: 15 });
});
