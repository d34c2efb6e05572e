import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PickedFile } from './dependencies';
import { replaceExtension } from './fileNames';

const MAX_EDGE_PX = 2560;
const JPEG_QUALITY = 0.88;
// Cameras shoot 16:9 at most. Scaling a screenshot or a panorama would make it illegible.
const MAX_CAMERA_ASPECT_RATIO = 1.9;
// Smaller images are stickers and screenshots, whose transparency and sharp text need PNG.
const MAX_LOSSLESS_PIXEL_COUNT = 4_000_000;
// Re-encoding these would lose transparency or animation.
const UNCHANGED_MIMES = new Set(['image/png', 'image/gif', 'image/webp', 'image/avif']);

type Size = { width: number; height: number };
type SourcePhoto = Omit<PickedFile, 'bytes'> & Size;

function needsScaling({ width, height }: Size): boolean {
  const longEdge = Math.max(width, height);
  return longEdge > MAX_EDGE_PX && longEdge / Math.min(width, height) <= MAX_CAMERA_ASPECT_RATIO;
}

function needsEncoding(photo: SourcePhoto): boolean {
  if (photo.mime === 'image/jpeg') return needsScaling(photo);
  return !UNCHANGED_MIMES.has(photo.mime ?? '');
}

async function encodePhoto(photo: SourcePhoto): Promise<SourcePhoto> {
  const context = ImageManipulator.manipulate(photo.uri);
  // The decoded size is upright, whereas a camera can report the sensor's orientation.
  const decodedImage = await context.renderAsync();
  const { width, height } = decodedImage;
  if (needsScaling({ width, height })) {
    context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const isLossless = photo.mime !== 'image/jpeg' && width * height <= MAX_LOSSLESS_PIXEL_COUNT;
  const format = isLossless ? SaveFormat.PNG : SaveFormat.JPEG;
  const image = await context.renderAsync();
  try {
    const result = await image.saveAsync({ format, compress: JPEG_QUALITY });
    return {
      uri: result.uri,
      name: replaceExtension(photo.name, isLossless ? 'png' : 'jpg'),
      mime: `image/${format}`,
      width: result.width,
      height: result.height,
    };
  } finally {
    // Native bitmaps are invisible to the garbage collector, and one can take 200 MB.
    for (const sharedObject of [image, decodedImage, context]) sharedObject.release();
  }
}

/** Converts HEIC and other formats that not every phone displays, and scales camera photos. */
export async function preparePhoto(photo: SourcePhoto): Promise<PickedFile> {
  const source = new File(photo.uri);
  if (!needsEncoding(photo)) return { ...photo, bytes: source.size };

  const encodedPhoto = await encodePhoto(photo);
  source.delete();
  return { ...encodedPhoto, bytes: new File(encodedPhoto.uri).size };
}
