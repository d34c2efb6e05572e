import type { MediaPicker, PickedFile, PickResult } from '@/platform/dependencies';

import { readBlob } from './readBlob';
import { STORAGE_KEYS } from './storageKeys';

type Measurements = Pick<PickedFile, 'width' | 'height' | 'durationSec'>;

function chooseFiles(accept: string, maxCount: number): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple: maxCount > 1, hidden: true });
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []).slice(0, maxCount));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

/** Gives no measurements for a format that the browser cannot decode, such as HEIC. */
function measureMedia(uri: string, mime: string): Promise<Measurements> {
  return new Promise((resolve) => {
    const element = mime.startsWith('video/') ? document.createElement('video') : new Image();
    element.onerror = () => resolve({});
    if (element instanceof HTMLVideoElement) {
      element.onloadedmetadata = () =>
        resolve({
          width: element.videoWidth,
          height: element.videoHeight,
          durationSec: Number.isFinite(element.duration) ? element.duration : undefined,
        });
    } else {
      element.onload = () => resolve({ width: element.width, height: element.height });
    }
    element.src = uri;
  });
}

async function describeBlob(blob: Blob, name: string): Promise<PickedFile> {
  const uri = URL.createObjectURL(blob);
  const measurements = await measureMedia(uri, blob.type);
  return { uri, name, bytes: blob.size, mime: blob.type || undefined, ...measurements };
}

async function pickFiles(accept: string, maxCount: number): Promise<PickResult> {
  const chosenFiles = await chooseFiles(accept, maxCount);
  if (chosenFiles.length === 0) return { status: 'cancelled' };
  const files = await Promise.all(chosenFiles.map((file) => describeBlob(file, file.name)));
  return { status: 'picked', files };
}

async function pickFromLibrary(accept: string, maxCount: number): Promise<PickResult> {
  if (localStorage.getItem(STORAGE_KEYS.denyPhotoAccess)) return { status: 'permission-denied' };
  return pickFiles(accept, maxCount);
}

export const browserMediaPicker: MediaPicker = {
  pickPhotos: (maxCount) => pickFromLibrary('image/*,.heic', maxCount),
  pickVideos: (maxCount) => pickFromLibrary('video/*', maxCount),
  pickAvatar: () => pickFromLibrary('image/*,.heic', 1),
  pickPdf: () => pickFiles('application/pdf', 1),
  prepareCapturedPhoto: async ({ uri }) => describeBlob(await readBlob(uri), 'photo.jpg'),
  prepareCapturedVideo: async ({ uri }) => describeBlob(await readBlob(uri), 'video.webm'),
};
