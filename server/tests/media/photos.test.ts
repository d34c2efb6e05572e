import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { expect, test } from 'vitest';

import { createHeic } from '../fixtures/heic.js';
import {
  CAMERA_MODEL,
  createAnimatedPng,
  createAnimation,
  createCameraPhoto,
  createCanvas,
  createJpeg,
  createTransparentPng,
  getCornerShades,
} from '../fixtures/images.js';
import { uploadToNewServer } from '../support/media.js';

test.each(['jpeg', 'png', 'webp', 'gif', 'avif'])('accepts a %s photo', async (format) => {
  const photo = await createCanvas().toFormat(format).toBuffer();

  const { response } = await uploadToNewServer(photo);

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({ width: 64, height: 48, durationSec: null });
});

test('detects the type from the bytes, not from the name', async () => {
  const { response } = await uploadToNewServer(await createJpeg(), { fileName: 'photo.pdf' });

  expect(response.body.mime).toBe('image/jpeg');
});

test('converts a rotated HEIC photo to an upright JPEG', async () => {
  const { response, downloadFile } = await uploadToNewServer(createHeic());

  expect(response.body.mime).toBe('image/jpeg');
  expect(await getCornerShades(await downloadFile())).toEqual(['light', 'dark', 'light', 'dark']);
});

test.each([
  [3, 64, ['dark', 'dark', 'light', 'light']],
  [5, 48, ['light', 'dark', 'light', 'dark']],
  [6, 48, ['dark', 'light', 'dark', 'light']],
])('turns a photo with EXIF orientation %i upright', async (orientation, width, shades) => {
  const photo = await createCameraPhoto({ orientation });

  const { response, downloadFile } = await uploadToNewServer(photo);

  expect(response.body.width).toBe(width);
  expect(await getCornerShades(await downloadFile())).toEqual(shades);
});

test.each([
  ['jpeg', 'url'],
  ['jpeg', 'previewUrl'],
  ['png', 'url'],
  ['webp', 'url'],
  ['avif', 'url'],
])('serves no EXIF data of a %s photo at its %s', async (format, urlField) => {
  const photo = await createCameraPhoto({ format });
  expect((await sharp(photo).metadata()).exif.includes(CAMERA_MODEL)).toBe(true);

  const { response, downloadFile } = await uploadToNewServer(photo);

  const served = await downloadFile(response.body[urlField]);
  expect((await sharp(served).metadata()).exif).toBeUndefined();
});

test.each(['url', 'previewUrl'])('keeps transparency at the %s', async (urlField) => {
  const { response, downloadFile } = await uploadToNewServer(await createTransparentPng());

  const { isOpaque } = await sharp(await downloadFile(response.body[urlField])).stats();
  expect(isOpaque).toBe(false);
});

test.each([
  ['gif', 'url'],
  ['gif', 'previewUrl'],
  ['webp', 'url'],
])('keeps every frame of an animated %s at its %s', async (format, urlField) => {
  const { response, downloadFile } = await uploadToNewServer(await createAnimation(format));

  const metadata = await sharp(await downloadFile(response.body[urlField])).metadata();
  expect(metadata).toMatchObject({ pages: 3, width: 64, height: 48 });
});

test('keeps only the image and animation chunks of an animated PNG', async () => {
  const { downloadFile } = await uploadToNewServer(await createAnimatedPng());

  const chunkTypes = (await downloadFile()).toString('latin1').match(/acTL|fcTL|IDAT|eXIf|iCCP/g);
  expect(chunkTypes).toEqual(['acTL', 'fcTL', 'IDAT']);
});

test('converts a CMYK photo to sRGB', async () => {
  const photo = await createCanvas().toColourspace('cmyk').jpeg().toBuffer();

  const { downloadFile } = await uploadToNewServer(photo);

  expect((await sharp(await downloadFile()).metadata()).space).toBe('srgb');
});

test.each([
  ['a camera photo to 2560 pixels', [4032, 3024], [2560, 1920]],
  ['a panorama no lower than 1440 pixels', [9000, 1800], [7200, 1440]],
  ['a tall screenshot not at all', [1170, 17_000], [1170, 17_000]],
  ['a one-pixel column not at all', [1, 20_000], [1, 20_000]],
])('scales %s', async (_name, [width, height], expectedSize) => {
  const { response } = await uploadToNewServer(await createJpeg({ width, height }));

  expect([response.body.width, response.body.height]).toEqual(expectedSize);
});

test('serves a WebP preview that is 1080 pixels wide', async () => {
  const { response, downloadFile } = await uploadToNewServer(
    await createJpeg({ width: 1500, height: 2000 }),
  );

  const metadata = await sharp(await downloadFile(response.body.previewUrl)).metadata();
  expect(metadata).toMatchObject({ format: 'webp', width: 1080, height: 1440 });
});

test('returns a thumbhash with the color of the photo', async () => {
  const { response } = await uploadToNewServer(await createJpeg({ background: '#f00' }));

  const { r, g, b } = thumbHashToAverageRGBA(Buffer.from(response.body.thumbhash, 'base64'));
  expect([r, g, b].map(Math.round)).toEqual([1, 0, 0]);
});
