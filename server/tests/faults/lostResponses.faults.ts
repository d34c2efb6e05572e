import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { comments } from '../../src/models/comments.js';
import { items } from '../../src/models/items.js';
import { extendBoard, lookUpPhrase, publishItem, replaceSegments } from '../support/items.js';
import { getOutcome, isPdfServed, PHRASE, sendRequest, uploadPdfSegment } from './support/api.js';
import { startDeployment } from './support/deployment.js';
import { startFaultProxy } from './support/faultProxy.js';

/** Sends a request whose response is dropped, then sends it again and returns that response. */
async function retryAfterLostResponse(instance, createRequest) {
  const headers = { 'Idempotency-Key': randomUUID() };
  const proxy = await startFaultProxy(instance.url);
  proxy.dropReplyTo('HTTP/1.1');
  expect(await getOutcome(createRequest(proxy).set(headers))).toBe('no response');
  return createRequest(instance).set(headers);
}

test('a retried publish returns the item that the first attempt created', async () => {
  const { deployment, instance, user } = await startDeployment();
  const segments = [await uploadPdfSegment(instance, user)];

  const retry = await retryAfterLostResponse(instance, (target) =>
    publishItem(target, user, { segments }),
  );

  expect(await isPdfServed(instance, retry.body)).toBe(true);
  expect(await deployment.db.$count(items)).toBe(1);
});

test('a retried Board edit is applied once', async () => {
  const { instance, user } = await startDeployment();
  const { body: board } = await publishItem(instance, user, { kind: 'board' });

  await retryAfterLostResponse(instance, (target) =>
    replaceSegments(target, user, board, [{ type: 'text', text: 'Edited' }]),
  );

  expect((await lookUpPhrase(instance, PHRASE)).body).toMatchObject({
    version: 2,
    segments: [{ text: 'Edited' }],
  });
});

test('a retried extension is applied once', async () => {
  const { instance, user } = await startDeployment();
  const { body: board } = await publishItem(instance, user, { kind: 'board' });

  await retryAfterLostResponse(instance, (target) => extendBoard(target, user, board));

  const { expiresAt } = (await lookUpPhrase(instance, PHRASE)).body;
  expect((Date.parse(expiresAt) - Date.parse(board.expiresAt)) / 3_600_000).toBe(24);
});

test('a retried comment is stored once', async () => {
  const { deployment, instance, user } = await startDeployment();
  const { body: post } = await publishItem(instance, user);

  const retry = await retryAfterLostResponse(instance, (target) =>
    sendRequest(target, user, 'post', `/items/${post.id}/comments`, { text: 'Nice' }),
  );

  expect(retry.status).toBe(201);
  expect(await deployment.db.$count(comments)).toBe(1);
});
