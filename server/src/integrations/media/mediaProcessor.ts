import { stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import { AppError } from '../../core/errors.js';
import { LIMITS } from '../../core/limits.js';
import type { MediaKind, MediaProcessor } from '../../core/mediaProcessor.js';
import { isTruncatedContainer } from './containers.js';
import { processAvatar, processPhoto } from './images.js';
import { processPdf } from './pdfs.js';
import { createWorkerPool } from './workerPool.js';

const ACCEPTED_TYPES: Record<MediaKind, { names: string; mimes: string[]; maxBytes: number }> = {
  photo: {
    names: 'JPEG, PNG, WebP, GIF, AVIF, HEIC',
    mimes: ['jpeg', 'png', 'apng', 'webp', 'gif', 'avif', 'heic', 'heif'].map(
      (subtype) => `image/${subtype}`,
    ),
    maxBytes: LIMITS.photoMaxBytes,
  },
  video: {
    names: 'MP4, MOV, WebM',
    mimes: ['video/mp4', 'video/x-m4v', 'video/quicktime', 'video/webm'],
    maxBytes: LIMITS.videoMaxBytes,
  },
  pdf: { names: 'PDF', mimes: ['application/pdf'], maxBytes: LIMITS.pdfMaxBytes },
};

// sharp shares libuv's four threads with file reads and password hashing, so it gets at most two.
const MAX_CONCURRENT_TASKS = availableParallelism() >= 4 ? 2 : 1;

async function validateUpload(
  uploadPath: string,
  acceptedKinds: MediaKind[],
): Promise<{ kind: MediaKind; mime: string }> {
  const { size } = await stat(uploadPath);
  // file-type throws on some malformed archives, which are unsupported like any unknown type.
  const mime = (await fileTypeFromFile(uploadPath).catch(() => undefined))?.mime ?? 'unknown';
  const kind = acceptedKinds.find((candidate) => ACCEPTED_TYPES[candidate].mimes.includes(mime));
  if (!kind) {
    const names = acceptedKinds.map((candidate) => ACCEPTED_TYPES[candidate].names).join(', ');
    throw new AppError('unsupported_media_type', `file type is ${mime}; accepted types: ${names}`);
  }
  const { maxBytes } = ACCEPTED_TYPES[kind];
  if (size > maxBytes) {
    throw new AppError('file_too_large', `file has ${size} bytes; a ${kind} may have ${maxBytes}`);
  }
  if (await isTruncatedContainer(uploadPath, mime)) {
    throw new AppError('corrupt_file', 'file is shorter than its header declares');
  }
  return { kind, mime };
}

/** `workerUrl` is the module that exports the tasks of `worker.ts`; the default is its build. */
export function createMediaProcessor(
  workerUrl = new URL('./worker.js', import.meta.url),
): MediaProcessor {
  const workerPool = createWorkerPool(workerUrl, MAX_CONCURRENT_TASKS);
  const limitConcurrency = pLimit(MAX_CONCURRENT_TASKS);

  return {
    async processAttachment(paths) {
      const { kind, mime } = await validateUpload(paths.upload, ['photo', 'video', 'pdf']);
      switch (kind) {
        case 'photo':
          return limitConcurrency(() => processPhoto(paths, mime, workerPool));
        case 'video':
          return workerPool.remuxVideo({ paths, isWebm: mime === 'video/webm' });
        case 'pdf':
          return limitConcurrency(() => processPdf(paths));
      }
    },

    async processAvatar(paths) {
      await validateUpload(paths.upload, ['photo']);
      return limitConcurrency(() => processAvatar(paths, workerPool));
    },
  };
}
