import { existsSync } from 'node:fs';

import { expect, test } from 'vitest';

import { createVideo } from '../fixtures/videos.js';
import { lookUpPhrase, publishItem } from '../support/items.js';
import { listStoredFiles, uploadFile } from '../support/media.js';
import { getOutcome, PHRASE } from './support/api.js';
import { startDeployment } from './support/deployment.js';
import { readPeakResidentMib } from './support/instance.js';

const VIDEO_MAX_BYTES = 200 * 1024 * 1024;

const video = await createVideo({
  durationSec: 100,
  frameCount: 3000,
  fillerBytesPerFrame: 69_000,
});

function padVideo(bytes: number) {
  const freeBox = Buffer.alloc(bytes - video.length);
  freeBox.writeUInt32BE(freeBox.length);
  freeBox.write('free', 4);
  return Buffer.concat([video, freeBox]);
}

test.runIf(existsSync('/proc/self/status'))(
  'a video of exactly 200 MiB uploads in under 250 MiB of memory while lookups answer',
  async () => {
    const { instance, user } = await startDeployment();
    await publishItem(instance, user).expect(201);

    let uploadStatus;
    void getOutcome(uploadFile(instance, user, padVideo(VIDEO_MAX_BYTES))).then(
      (status) => (uploadStatus = status),
    );
    while (!uploadStatus) await lookUpPhrase(instance, PHRASE).expect(200);

    expect(uploadStatus).toBe(201);
    expect(await readPeakResidentMib(instance.pid)).toBeLessThan(250);
  },
);

test('a video one byte over 200 MiB gets 413 and keeps nothing', async () => {
  const { deployment, instance, user } = await startDeployment();

  const response = await uploadFile(instance, user, padVideo(VIDEO_MAX_BYTES + 1));

  expect([response.status, response.body.code]).toEqual([413, 'file_too_large']);
  expect(await listStoredFiles(deployment)).toEqual([]);
});
