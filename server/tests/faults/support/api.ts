import request from 'supertest';

import { createPdf } from '../../fixtures/documents.js';
import { uploadFile } from '../../support/media.js';

export const PHRASE = 'blue river seven';
export const TEXT_SEGMENT = { type: 'text', text: 'Hello' };

export function sendRequest({ url }, user, method: string, route: string, body?: object) {
  return request(url)[method](route).auth(user.token, { type: 'bearer' }).send(body);
}

export function publishItem(instance, user, overrides = {}) {
  const item = {
    kind: 'post',
    title: 'Trip notes',
    phrase: PHRASE,
    lifetimeHours: 24,
    segments: [TEXT_SEGMENT],
  };
  return sendRequest(instance, user, 'post', '/items', { ...item, ...overrides });
}

export function editBoard(instance, user, board, segments: object[]) {
  return sendRequest(instance, user, 'patch', `/items/${board.id}/segments`, {
    expectedVersion: board.version,
    segments,
  });
}

export function extendBoard(instance, user, board) {
  return sendRequest(instance, user, 'post', `/items/${board.id}/extend`, {
    hours: 24,
    expectedExpiresAt: board.expiresAt,
  });
}

export function lookUpPhrase({ url }, phrase = PHRASE) {
  return request(url).post('/lookup').send({ phrase });
}

export async function uploadPdfSegment(instance, user) {
  const { body } = await uploadFile(instance, user, createPdf()).expect(201);
  return { type: 'pdf', mediaId: body.id };
}

export async function publishWithPdf(instance, user, overrides = {}) {
  const segments = [await uploadPdfSegment(instance, user)];
  return (await publishItem(instance, user, { segments, ...overrides }).expect(201)).body;
}

/** Downloads the file in the first segment of `item`, signed out, and compares it with the fixture. */
export async function isPdfServed({ url }, item) {
  const response = await fetch(url + item.segments[0].media.url);
  return createPdf().equals(Buffer.from(await response.arrayBuffer()));
}

/** Sends `pendingRequest` now. Resolves to its status, or to 'no response'. */
export function getOutcome(pendingRequest) {
  return pendingRequest.then(
    ({ status }) => status,
    () => 'no response',
  );
}
