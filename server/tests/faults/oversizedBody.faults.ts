import { existsSync } from 'node:fs';
import { Readable } from 'node:stream';

import { expect, test } from 'vitest';

import { LIMITS } from '../../src/core/limits.js';
import { sendInParallel } from '../support/requests.js';
import { startDeployment } from './support/deployment.js';
import { readPeakResidentMib } from './support/instance.js';

const BODY = Buffer.alloc(10 * LIMITS.segmentsBodyMaxBytes, ' ');

test.runIf(existsSync('/proc/self/status')).each([
  ['a declared length', () => BODY],
  ['chunked encoding', () => Readable.from([BODY])],
])('refuses five 40 MiB items with %s without holding them in memory', async (_name, getBody) => {
  const { instance, user } = await startDeployment();
  const idleMib = await readPeakResidentMib(instance.pid);

  const responses = await sendInParallel(5, () =>
    fetch(`${instance.url}/items`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${user.token}`, 'Content-Type': 'application/json' },
      body: getBody(),
      duplex: 'half',
    }),
  );

  expect(responses.map(({ status }) => status)).toEqual([413, 413, 413, 413, 413]);
  expect((await readPeakResidentMib(instance.pid)) - idleMib).toBeLessThan(100);
});
