import { expect, test } from 'vitest';

import { items } from '../../src/models/items.js';
import { createHeic } from '../fixtures/heic.js';
import { createPdf } from '../fixtures/documents.js';
import { createVideo } from '../fixtures/videos.js';
import { insertUser } from '../support/factories.js';
import { lookUpPhrase, publishItem, replaceSegments } from '../support/items.js';
import { listStoredFiles, startUpload, uploadFile } from '../support/media.js';
import { countOutcomes, sendInParallel } from '../support/requests.js';
import { isPdfServed, PHRASE, publishWithPdf, sendRequest } from './support/api.js';
import {
  createDeployment,
  createTemporaryDirectory,
  startDeployment,
} from './support/deployment.js';
import { spawnInstance } from './support/instance.js';

async function startTwoInstances() {
  const deployment = await createDeployment();
  const [first, second] = await Promise.all([
    deployment.startInstance(),
    deployment.startInstance(),
  ]);
  return { deployment, first, second, user: await insertUser(deployment) };
}

test('two instances that start together on an empty database share items and files', async () => {
  const { first, second, user } = await startTwoInstances();
  await publishWithPdf(first, user);

  const { body: item } = await lookUpPhrase(second, PHRASE);

  expect(await isPdfServed(second, item)).toBe(true);
});

test('signing out on one instance ends the session on the other', async () => {
  const { first, second, user } = await startTwoInstances();
  await sendRequest(second, user, 'get', '/me').expect(200);

  await sendRequest(first, user, 'post', '/auth/logout').expect(204);

  expect((await sendRequest(second, user, 'get', '/me')).status).toBe(401);
});

test('two instances share the limit of 10 failed lookups', async () => {
  const { first, second } = await startTwoInstances();

  const responses = await sendInParallel(30, (index) =>
    lookUpPhrase(index % 2 ? first : second, `wrong guess ${index}`),
  );

  expect(countOutcomes(responses)).toEqual({ not_found: 10, rate_limited: 20 });
});

test('a Board edit on one instance reaches a viewer on the other', async () => {
  const { first, second, user } = await startTwoInstances();
  const { body: board } = await publishItem(first, user, { kind: 'board' });
  const route = `/items/${board.id}/changes?version=1&expiresAt=${board.expiresAt}`;
  const change = sendRequest(second, user, 'get', route).then(({ body }) => body);
  await lookUpPhrase(second, PHRASE).expect(200);

  await replaceSegments(first, user, board, [{ type: 'text', text: 'Edited' }]).expect(200);

  expect(await change).toMatchObject({ version: 2, segments: [{ text: 'Edited' }] });
});

test("instances that start together clean up another instance's expired item without an error", async () => {
  const { deployment, instance, user } = await startDeployment();
  await publishWithPdf(instance, user);
  await deployment.db.update(items).set({ expiresAt: new Date(0) });

  const cleaners = await Promise.all([deployment.startInstance(), deployment.startInstance()]);

  await expect.poll(() => listStoredFiles(deployment)).toEqual([]);
  expect(cleaners.flatMap(({ logEntries }) => logEntries).filter((entry) => entry.err)).toEqual([]);
});

test.each([
  ['PHRASE_KEY', () => 'another-phrase-key-0123456789abcdef'],
  ['MEDIA_DIRECTORY', createTemporaryDirectory],
  ['MEDIA_DIRECTORY', async () => `${await createTemporaryDirectory()}/missing`],
])('an instance refuses to start with a different %s (%#)', async (name, createValue) => {
  const { deployment } = await startDeployment();

  const instance = spawnInstance({ ...deployment.environment, [name]: await createValue() });

  expect(await instance.exitCode).toBe(1);
  expect(instance.logEntries.at(-1).err.message).toContain(name);
});

test('an instance finishes an upload in progress after SIGTERM', async () => {
  const { instance, user } = await startDeployment();
  const upload = await startUpload(instance, user, createPdf());

  const exitCode = instance.stopProcess('SIGTERM');
  await instance.waitForLogEntry('Shutting down');

  expect((await upload.finishUpload()).status).toBe(201);
  expect(await exitCode).toBe(0);
});

test.each([
  ['HEIC photo', createHeic],
  ['video', createVideo],
])('the built worker thread processes a %s', async (_kind, createFile) => {
  const { instance, user } = await startDeployment();

  const response = await uploadFile(instance, user, await createFile());

  expect(response.status).toBe(201);
});
