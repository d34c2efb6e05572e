import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import request from 'supertest';

import { createPdf } from '../fixtures/documents.js';
import { createJpeg } from '../fixtures/images.js';
import { insertPasswordUser, PASSWORD } from './accounts.js';
import { insertBoard, insertListing, insertPost, insertUser } from './factories.js';
import { insertAttachedMedia } from './media.js';
import { insertComment, insertReports } from './moderation.js';

const document = JSON.parse(await readFile('openapi.json', 'utf8'));

/** Every operation of openapi.json with its method and path, keyed by operationId. */
export const OPERATIONS = Object.fromEntries(
  Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [
      operation.operationId,
      { ...operation, method, path },
    ]),
  ),
);

const LISTING = { category: 'food', language: 'en' };
const SEGMENTS = [
  { id: '00000000-0000-4000-8000-000000000001', type: 'text', text: 'Hello' },
  { type: 'table', rows: [['Day', 'Place']] },
  { type: 'youtube', youtubeId: 'aaaaaaaaaaa', startSec: 5 },
];

function createEmail() {
  return `${randomUUID()}@example.com`;
}

function addressItem(item, parts = {}) {
  return { params: { id: item.id }, ...parts };
}

async function addressReportedPost({ server, post }) {
  await insertReports(server, post.id);
  return addressItem(post);
}

const REQUEST_BUILDERS = {
  signUp: () => ({
    body: { email: createEmail(), password: PASSWORD, displayName: 'Ann', language: 'en' },
  }),
  logIn: ({ owner }) => ({ body: { email: owner.email, password: PASSWORD } }),
  logInWithGoogle: () => ({ body: { idToken: `dev-google:${createEmail()}`, language: 'en' } }),
  checkVerificationCode: () => ({ body: { code: '123456' } }),
  sendPasswordResetCode: ({ owner }) => ({ body: { email: owner.email } }),
  async resetPassword({ server, owner: { email } }) {
    await request(server.url).post('/auth/password/forgot').send({ email });
    return { body: { email, code: server.mailer.getLatestCode(email), password: PASSWORD } };
  },
  changePassword: () => ({ body: { currentPassword: PASSWORD, password: `new ${PASSWORD}` } }),
  updateMe: () => ({ body: { displayName: 'Bob', language: 'zh' } }),
  uploadAvatar: async () => ({ file: await createJpeg() }),
  uploadMedia: () => ({ file: createPdf() }),
  async downloadMedia({ server }) {
    const { file } = await insertAttachedMedia(server, createPdf());
    return { params: { publicId: file.url.split('/')[2], variant: 'full' } };
  },
  lookUpItem: ({ post }) => ({ body: { phrase: post.phrase } }),
  publishItem: ({ post }) => ({
    body: {
      kind: 'post',
      title: 'Trip notes',
      phrase: `new ${post.phrase}`,
      segments: SEGMENTS,
      lifetimeHours: 24,
      commentsEnabled: true,
      listing: LISTING,
    },
  }),
  waitForItemChange: ({ post }) =>
    addressItem(post, { query: { version: 2, expiresAt: post.expiresAt.toISOString() } }),
  replaceSegments: ({ board }) =>
    addressItem(board, { body: { expectedVersion: 1, segments: SEGMENTS } }),
  extendBoard: ({ board }) =>
    addressItem(board, { body: { hours: 24, expectedExpiresAt: board.expiresAt.toISOString() } }),
  requestListing: ({ post }) => addressItem(post, { body: LISTING }),
  async listListedPosts({ server, post }) {
    await insertListing(server, post.id, { ...LISTING, state: 'approved' });
    return { query: { category: 'food', lang: 'en' } };
  },
  async listComments({ server, post }) {
    await insertComment(server, post.id);
    return addressItem(post);
  },
  createComment: ({ post }) => addressItem(post, { body: { text: 'Nice' } }),
  deleteComment: async ({ server, post }) => ({
    params: { id: (await insertComment(server, post.id)).comment.id },
  }),
  async createReport({ server, post }) {
    const { comment } = await insertComment(server, post.id);
    return { body: { itemId: post.id, commentId: comment.id, reason: 'spam', text: 'An ad' } };
  },
  async listPendingListings({ server, post }) {
    await insertListing(server, post.id);
    return {};
  },
  async reviewListing({ server, post }) {
    await insertListing(server, post.id);
    return { params: { itemId: post.id }, body: { state: 'rejected', note: 'Off topic' } };
  },
  listReportGroups: addressReportedPost,
  dismissReports: addressReportedPost,
  removeItem: addressReportedPost,
  suspendUser: async ({ server }) => ({ params: { id: (await insertUser(server)).id } }),
};

/**
 * Inserts an owner with an unlisted Post and Board, and describes a well-formed request to
 * `operationId` about them. An operation without a builder needs at most the Post's id.
 */
export async function prepareRequest(server, operationId, { ownerRole = 'user' } = {}) {
  const owner = await insertPasswordUser(server, { email: createEmail(), role: ownerRole });
  const { post } = await insertPost(server, { owner, phrase: `secret-phrase ${randomUUID()}` });
  const { board } = await insertBoard(server, { owner, itemToken: post.itemToken });
  const buildRequest = REQUEST_BUILDERS[operationId] ?? (() => addressItem(post));
  const parts = await buildRequest({ server, owner, post, board });
  return { owner, itemToken: post.itemToken, parts };
}

/** `parts.rawBody` is sent as it is, in place of `parts.body`. */
export function sendRequest(server, operationId, parts, { user, itemToken }) {
  const { method, path } = OPERATIONS[operationId];
  const url = path.replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(parts.params[name]));
  const httpRequest = request(server.url)[method](url);
  if (parts.query) httpRequest.query(parts.query);
  if (user) httpRequest.auth(user.token, { type: 'bearer' });
  if (itemToken) httpRequest.set('X-Item-Token', itemToken);

  const body = parts.rawBody ?? JSON.stringify(parts.body);
  if (body !== undefined) httpRequest.type('json').send(body);
  else if (parts.file) httpRequest.attach('file', parts.file, 'file');
  return httpRequest.set(parts.headers ?? {});
}
