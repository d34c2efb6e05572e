import { existsSync } from 'node:fs';
import { symlink } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from 'vitest';

import { media } from '../../src/models/media.js';
import { createPdf } from '../fixtures/documents.js';
import { createJpeg } from '../fixtures/images.js';
import { createVideo } from '../fixtures/videos.js';
import { listStoredFiles, startUpload } from '../support/media.js';
import { isPdfServed, publishWithPdf } from './support/api.js';
import { startDeployment } from './support/deployment.js';

// Linux fails every write to this device with ENOSPC, and using it needs no privilege.
const FULL_DEVICE = '/dev/full';
const testOnLinux = test.runIf(existsSync(FULL_DEVICE));

async function uploadToFullDisk(instance, user, content: Buffer, variant: string) {
  const upload = await startUpload(instance, user, content);
  await symlink(FULL_DEVICE, path.join(upload.directory, variant));
  return upload.finishUpload();
}

testOnLinux.each([
  ['receiving a file', 'upload', () => createVideo({ fillerBytesPerFrame: 500_000 })],
  ['writing a preview', 'preview', createJpeg],
  ['remuxing a video', 'full', createVideo],
])('a disk that fills while %s gives 507 and keeps nothing', async (_step, variant, createFile) => {
  const { deployment, instance, user } = await startDeployment();

  const response = await uploadToFullDisk(instance, user, await createFile(), variant);

  expect([response.status, response.body.code]).toEqual([507, 'storage_full']);
  expect(await listStoredFiles(deployment)).toEqual([]);
  expect(await deployment.db.$count(media)).toBe(0);
});

testOnLinux('uploads work again once the disk has space', async () => {
  const { instance, user } = await startDeployment();
  await uploadToFullDisk(instance, user, createPdf(), 'upload');

  const post = await publishWithPdf(instance, user);

  expect(await isPdfServed(instance, post)).toBe(true);
});
