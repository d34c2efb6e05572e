import { setTimeout as sleep } from 'node:timers/promises';

import request from 'supertest';
import { expect, test } from 'vitest';

import { createPdf } from '../fixtures/documents.js';
import { publishItem } from '../support/items.js';
import { listStoredFiles, startUpload } from '../support/media.js';
import { startDeployment } from './support/deployment.js';

test('a stalled YouTube does not block a publish', async () => {
  const { instance, user } = await startDeployment();

  const response = await publishItem(instance, user, {
    segments: [{ type: 'youtube', youtubeId: 'aqz-KE-bpKQ' }],
  });

  expect(response.status).toBe(201);
  expect(response.body.segments[0].youtubeTitle).toBeNull();
});

test('a stalled mail server does not block sign-ups, even more than the pool has connections', async () => {
  const { instance } = await startDeployment();

  const responses = await Promise.all(
    Array.from({ length: 8 }, (_, index) =>
      request(instance.url)
        .post('/auth/signup')
        .set('X-Forwarded-For', `192.0.2.${index}`)
        .send({ email: `user${index}@example.com`, password: 'correct horse', displayName: 'Ann' }),
    ),
  );

  expect(responses.map(({ status, body }) => [status, body.isCodeSent])).toEqual(
    Array(8).fill([201, false]),
  );
});

test('a stalled upload ends with 408 and keeps nothing', async () => {
  const { deployment, instance, user } = await startDeployment();
  const upload = await startUpload(instance, user, createPdf());

  upload.sendBytes(300);

  expect(await upload.response).toMatchObject({ status: 408, body: { code: 'upload_timeout' } });
  expect(await listStoredFiles(deployment)).toEqual([]);
});

test('an upload that outlasts the 30-second idle timeout completes while data arrives', async () => {
  const { instance, user } = await startDeployment();
  const upload = await startUpload(instance, user, createPdf());

  for (let second = 0; second < 32; second++) {
    upload.sendBytes(10);
    await sleep(1000);
  }

  expect((await upload.finishUpload()).status).toBe(201);
});
