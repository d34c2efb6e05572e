import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { apiErrorSchema } from '../../src/schemas/common.js';
import { CONTRACTS } from '../../src/schemas/index.js';
import { createPdf } from '../fixtures/documents.js';
import { createHeic } from '../fixtures/heic.js';
import { createAnimation, createCameraPhoto, createTransparentPng } from '../fixtures/images.js';
import { createVideo } from '../fixtures/videos.js';
import { insertUser } from '../support/factories.js';
import { lookUpPhrase, publishItem } from '../support/items.js';
import { applyMutation, createMutationArbitrary } from '../support/malformedInput.js';
import { listStoredFiles, uploadFile } from '../support/media.js';
import { createClient } from '../support/requests.js';
import { OPERATIONS, prepareRequest, sendRequest } from '../support/routeRequests.js';
import { createTestServer } from '../support/testServer.js';

const SEED = 20_300_101;
const MIN_RUN_COUNT = 10;
const RUNS_PER_FIELD = 8;

/** openapi.json is generated from the same zod schemas. Parsing drops undeclared fields. */
function expectDocumentedResponse(operationId, { status, body, text }) {
  const documented = OPERATIONS[operationId].responses[status];
  expect(status, text).toBeLessThan(500);
  expect(documented, `status ${status}: ${text}`).toBeDefined();
  if (!documented.content?.['application/json']) return;

  const schema = status < 400 ? CONTRACTS[operationId].response : apiErrorSchema;
  expect(body).toEqual(schema.parse(body));
  if (status >= 400) expect(documented.description).toContain(body.code);
}

test.each(Object.keys(OPERATIONS))('%s answers any request as documented', async (operationId) => {
  const server = await createTestServer({ config: { longPollTimeoutMs: 1 } });
  const prepare = () => prepareRequest(server, operationId, { ownerRole: 'admin' });
  const { parts: sampleParts } = await prepare();
  const fieldCount = Object.keys({ ...sampleParts.body, ...sampleParts.query }).length;

  const property = fc.asyncProperty(
    createMutationArbitrary(OPERATIONS[operationId], sampleParts),
    async (mutation) => {
      // Ends every rate limit window, so that the request reaches the handler.
      server.clock.advanceTime({ hours: 1 });
      const { owner, parts } = await prepare();
      const request = applyMutation(parts, mutation);
      const response = await sendRequest(server, operationId, request, { user: owner });
      expectDocumentedResponse(operationId, response);
    },
  );

  await fc.assert(property, {
    seed: SEED,
    numRuns: MIN_RUN_COUNT + RUNS_PER_FIELD * fieldCount,
    examples: [[{ path: ['headers'], value: {} }]],
    endOnFailure: true,
  });
});

test.each([
  ['JPEG', createCameraPhoto],
  ['PNG', createTransparentPng],
  ['GIF', createAnimation],
  ['WebP', () => createCameraPhoto({ format: 'webp' })],
  ['AVIF', () => createCameraPhoto({ format: 'avif' })],
  ['HEIC', createHeic],
  ['MP4', createVideo],
  ['PDF', createPdf],
])(
  'a truncated %s is stored whole or refused without leaving a file',
  async (_name, createFile) => {
    const server = await createTestServer();
    const user = await insertUser(server);
    const content = await createFile();

    const property = fc.asyncProperty(fc.nat(content.length - 1), async (length) => {
      const filesBefore = await listStoredFiles(server);
      const response = await uploadFile(server, user, content.subarray(0, length));
      expectDocumentedResponse('uploadMedia', response);
      if (response.ok) await createClient(server, user).get(response.body.url).expect(200);
      else expect(await listStoredFiles(server)).toEqual(filesBefore);
    });

    await fc.assert(property, { seed: SEED, numRuns: 15, endOnFailure: true });
  },
);

test('publishes and opens 30 segments of 5,000 Chinese characters', async () => {
  const server = await createTestServer();
  const segments = Array(30).fill({ type: 'text', text: '汉'.repeat(5000) });
  await publishItem(server, await insertUser(server), { segments }).expect(201);

  const response = await lookUpPhrase(server, 'blue river seven');

  expect(response.body.segments).toMatchObject(segments);
});

test.each([
  ['segments', Array(300).fill({ type: 'text', text: 'a' }), 'body.segments:'],
  ['characters', [{ type: 'text', text: '汉'.repeat(50_000) }], 'body.segments.0.text:'],
  ['rows', [{ type: 'table', rows: Array(500).fill(['a', 'b']) }], 'body.segments.0.rows:'],
])('refuses ten times the allowed %s and names the field', async (_name, segments, field) => {
  const server = await createTestServer();

  const response = await publishItem(server, await insertUser(server), { segments });

  expect(response.body).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining(field),
  });
});

test('applies the body limit after decompression', async () => {
  const server = await createTestServer();
  const compressedBody = gzipSync(JSON.stringify({ phrase: 'a'.repeat(10_000_000) }));

  const response = await fetch(`${server.url}/lookup`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
    body: compressedBody,
  });

  expect(response.status).toBe(413);
});
