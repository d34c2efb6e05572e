import { writeFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { AppError } from '../../core/errors.js';
import { LIMITS } from '../../core/limits.js';
import type { MediaFilePaths, ProcessedMedia } from '../../core/mediaProcessor.js';
import { readAnimatedPng } from './animatedPngs.js';
import type { WorkerPool } from './workerPool.js';

const FULL_LONG_EDGE = 2560;
const FULL_MIN_SHORT_EDGE = 1440;
const PREVIEW_WIDTH = 1080;
const AVATAR_EDGE = 512;
// Hashing runs on the event loop, and a thumbhash holds at most seven components per axis.
const THUMBHASH_MAX_EDGE = 32;
const WEBP_MAX_EDGE = 16_383;
const JPEG_MAX_EDGE = 65_500;

// The cache would keep deleted uploads open and in memory.
sharp.cache(false);
// One thread for each image. The default can be one per core, which leaves none for requests.
sharp.concurrency(1);

interface SourceImage {
  pipeline: Sharp;
  /** The upright size of one frame. */
  width: number;
  height: number;
  needsWebp: boolean;
}

interface FullImage {
  content: Buffer;
  mime: string;
  width: number;
  height: number;
}

/** Every sharp failure is about the input, since this module writes files itself. */
function throwCorruptFile(): never {
  throw new AppError('corrupt_file', 'file is a truncated or malformed image');
}

async function openImage(
  filePath: string,
  { animated }: { animated: boolean },
  workerPool: WorkerPool,
): Promise<SourceImage> {
  const metadata = await sharp(filePath, { limitInputPixels: false })
    .metadata()
    .catch(throwCorruptFile);
  // The further pages of a HEIF file are other pictures, not frames.
  const frameCount = animated && metadata.format !== 'heif' ? (metadata.pages ?? 1) : 1;
  const pixelCount = metadata.width * metadata.height * frameCount;
  if (pixelCount > LIMITS.photoMaxPixels) {
    throw new AppError(
      'image_too_large',
      `image has ${pixelCount} pixels; the limit is ${LIMITS.photoMaxPixels}`,
    );
  }

  if (metadata.compression === 'hevc') {
    const { data, width, height } = await workerPool.decodeHeic(filePath);
    const pipeline = sharp(data, { raw: { width, height, channels: 4 } });
    return { pipeline, width, height, needsWebp: metadata.hasAlpha };
  }
  return {
    // The default, 'warning', refuses intact JPEGs from some phones.
    pipeline: sharp(filePath, { failOn: 'error', autoOrient: true, animated: frameCount > 1 }),
    ...metadata.autoOrient,
    needsWebp: metadata.hasAlpha || frameCount > 1,
  };
}

/** Fits the long edge, unless that would make a tall screenshot or a panorama too narrow to read. */
function calculateFullScale({ width, height, needsWebp }: SourceImage): number {
  const longEdge = Math.max(width, height);
  const legibleScale = Math.max(
    FULL_LONG_EDGE / longEdge,
    FULL_MIN_SHORT_EDGE / Math.min(width, height),
  );
  return Math.min(1, legibleScale, (needsWebp ? WEBP_MAX_EDGE : JPEG_MAX_EDGE) / longEdge);
}

function encodePreview(fullImage: Buffer): Promise<Buffer> {
  return sharp(fullImage, { animated: true })
    .resize(PREVIEW_WIDTH, WEBP_MAX_EDGE, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 70, effort: 2 })
    .toBuffer();
}

async function calculateThumbhash(image: Buffer): Promise<string> {
  const { data, info } = await sharp(image)
    .resize(THUMBHASH_MAX_EDGE, THUMBHASH_MAX_EDGE, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Encodes the pixels alone, upright and in sRGB, so no metadata of the upload survives. */
async function encodeFullImage(source: SourceImage): Promise<FullImage> {
  const scale = calculateFullScale(source);
  const width = Math.max(1, Math.round(source.width * scale));
  const height = Math.max(1, Math.round(source.height * scale));
  const resized = source.pipeline.resize(width, height, { fit: 'fill' });
  // At this size JPEG encodes several times faster than WebP.
  const encoder = source.needsWebp
    ? resized.webp({ quality: 85, effort: 2 })
    : resized.removeAlpha().jpeg({ quality: 85 });
  const content = await encoder.toBuffer().catch(throwCorruptFile);
  return { content, mime: source.needsWebp ? 'image/webp' : 'image/jpeg', width, height };
}

async function copyAnimatedPng(filePath: string): Promise<FullImage> {
  const content = await readAnimatedPng(filePath);
  const { width, height } = await sharp(content).metadata().catch(throwCorruptFile);
  return { content, mime: 'image/png', width, height };
}

export async function processPhoto(
  paths: MediaFilePaths,
  mime: string,
  workerPool: WorkerPool,
): Promise<ProcessedMedia> {
  const source = await openImage(paths.upload, { animated: true }, workerPool);
  const { content, ...description } = await (mime === 'image/apng'
    ? copyAnimatedPng(paths.upload)
    : encodeFullImage(source));
  const preview = await encodePreview(content).catch(throwCorruptFile);

  await writeFile(paths.full, content);
  await writeFile(paths.preview, preview);
  const thumbhash = await calculateThumbhash(preview);
  return { ...description, kind: 'photo', bytes: content.length, thumbhash };
}

export async function processAvatar(
  paths: MediaFilePaths,
  workerPool: WorkerPool,
): Promise<ProcessedMedia> {
  const source = await openImage(paths.upload, { animated: false }, workerPool);
  const edge = Math.min(AVATAR_EDGE, source.width, source.height);
  const avatar = await source.pipeline
    .resize(edge, edge, { fit: 'cover' })
    .webp({ quality: 80 })
    .toBuffer()
    .catch(throwCorruptFile);

  await writeFile(paths.full, avatar);
  return { kind: 'photo', mime: 'image/webp', bytes: avatar.length, width: edge, height: edge };
}
