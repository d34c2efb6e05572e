import request from 'supertest';

import { createPdf } from '../../fixtures/documents.js';
import { publishItem } from '../../support/items.js';
import { uploadFile } from '../../support/media.js';

/** The phrase that `publishItem` uses by default. */
export const PHRASE = 'blue river seven';

export function sendRequest({ url }, user, method: string, route: string, body?: object) {
  return request(url)[method](route).auth(user.token, { type: 'bearer' }).send(body);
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
