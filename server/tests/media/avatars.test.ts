import request from 'supertest';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { createPdf } from '../fixtures/documents.js';
import { createCameraPhoto, createJpeg } from '../fixtures/images.js';
import { insertUser } from '../support/factories.js';
import {
  insertMediaRows,
  listStoredFiles,
  uploadFile,
  uploadToNewServer,
} from '../support/media.js';
import { countOutcomes, createClient, sendInParallel } from '../support/requests.js';
import { createTestServer } from '../support/testServer.js';

const AVATAR = { route: '/me/avatar' };
const PHOTO = await createJpeg();

function listAvatarFiles(avatarUrl: string) {
  const publicId = avatarUrl.split('/')[2];
  return [`${publicId}/`, `${publicId}/full`];
}

test('serves an avatar to anyone, cropped to a 512-pixel square', async () => {
  const { server, response } = await uploadToNewServer(
    await createJpeg({ width: 1200, height: 800 }),
    AVATAR,
  );

  const { body: avatar } = await request(server.app).get(response.body.avatarUrl);

  expect(await sharp(avatar).metadata()).toMatchObject({ width: 512, height: 512 });
});

test('serves no EXIF data of an avatar', async () => {
  const { response, downloadFile } = await uploadToNewServer(await createCameraPhoto(), AVATAR);

  const avatar = await downloadFile(response.body.avatarUrl);

  expect((await sharp(avatar).metadata()).exif).toBeUndefined();
});

test('accepts an avatar from an unverified account', async () => {
  const server = await createTestServer();
  const user = await insertUser(server, { emailVerified: false });

  const response = await uploadFile(server, user, PHOTO, AVATAR);

  expect(response.status).toBe(200);
});

test('accepts an avatar from an account whose quota is full', async () => {
  const server = await createTestServer();
  const user = await insertUser(server);
  await insertMediaRows(server, user, { count: 1000 });

  const response = await uploadFile(server, user, PHOTO, AVATAR);

  expect(response.status).toBe(200);
});

test('refuses a PDF and keeps the current avatar', async () => {
  const { server, user, response: current } = await uploadToNewServer(PHOTO, AVATAR);

  const response = await uploadFile(server, user, createPdf(), AVATAR);

  expect(response.status).toBe(415);
  expect(await listStoredFiles(server)).toEqual(listAvatarFiles(current.body.avatarUrl));
});

test('keeps only the file of the current avatar after parallel replacements', async () => {
  const { server, user } = await uploadToNewServer(PHOTO, AVATAR);

  await sendInParallel(8, () => uploadFile(server, user, PHOTO, AVATAR).expect(200));

  const { body: profile } = await createClient(server, user).get('/me');
  expect(await listStoredFiles(server)).toEqual(listAvatarFiles(profile.avatarUrl));
});

test('deletes the avatar with its file', async () => {
  const { server, user } = await uploadToNewServer(PHOTO, AVATAR);

  const response = await createClient(server, user).delete('/me/avatar');

  expect(response.body.avatarUrl).toBeNull();
  expect(await listStoredFiles(server)).toEqual([]);
});

test('allows 20 avatar uploads an hour', async () => {
  const server = await createTestServer();
  const user = await insertUser(server);

  const responses = await sendInParallel(21, () => uploadFile(server, user, PHOTO, AVATAR));

  expect(countOutcomes(responses)).toEqual({ 200: 20, rate_limited: 1 });
});
