import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream';

import type { Request, Response } from 'express';
import multer, { MulterError, type StorageEngine } from 'multer';

import { AppError } from '../core/errors.js';
import { LIMITS } from '../core/limits.js';
import { truncateCodePoints } from '../core/text.js';
import type { Upload } from '../services/mediaUploads.js';

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const WRITE_BUFFER_BYTES = 1024 * 1024;
const FILE_NAME_MAX_LENGTH = 255;
// A bidirectional override could make a name display a false extension.
const UNSAFE_NAME_CHARACTERS = /[\p{Control}\p{Surrogate}\p{Bidi_Control}]/gu;

function sanitizeFileName(name: string): string | null {
  const safeName = name.replace(UNSAFE_NAME_CHARACTERS, '').normalize('NFC').trim();
  return truncateCodePoints(safeName, FILE_NAME_MAX_LENGTH) || null;
}

function createTooLargeError(maxBytes: number): AppError {
  return new AppError('file_too_large', `file exceeds the limit of ${maxBytes} bytes`);
}

function createStorageEngine(filePath: string): StorageEngine {
  return {
    _handleFile(_request, file, callback) {
      const output = createWriteStream(filePath, { highWaterMark: WRITE_BUFFER_BYTES });
      pipeline(file.stream, output, (error) => callback(error, {}));
    },
    // The upload service deletes the files of a failed upload.
    _removeFile: (_request, _file, callback) => callback(null),
  };
}

function translateMulterError(error: unknown, maxBytes: number): Error {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE')
    return createTooLargeError(maxBytes);
  const isFileSystemError = error instanceof Error && 'syscall' in error;
  if (isFileSystemError) return error;
  return new AppError(
    'invalid_request',
    'body must be complete multipart/form-data with one file in the field "file"',
  );
}

/** Describes the request's multipart file. The body is read only by `receiveFile`. */
export function createUpload(request: Request, response: Response, maxBytes: number): Upload {
  // A smaller excess is read to its end, because many clients miss a response sent before that.
  const contentLength = Number(request.get('Content-Length') ?? maxBytes);
  if (contentLength > LIMITS.videoMaxBytes + MULTIPART_OVERHEAD_BYTES)
    throw createTooLargeError(maxBytes);

  function receiveFile(filePath: string): Promise<string | null> {
    const parseBody = multer({
      storage: createStorageEngine(filePath),
      defParamCharset: 'utf8',
      limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 },
    }).single('file');
    const { socket } = request;
    const defaultTimeoutMs = socket.timeout ?? 0;

    return new Promise<string | null>((resolve, reject) => {
      // multer waits for events that a request which has already closed does not emit again.
      if (request.destroyed) reject(translateMulterError(undefined, maxBytes));
      request.setTimeout(LIMITS.uploadIdleTimeoutSec * 1000, () => {
        if (!response.headersSent) response.set('Connection', 'close');
        reject(
          new AppError(
            'upload_timeout',
            `no data arrived for ${LIMITS.uploadIdleTimeoutSec} seconds`,
          ),
        );
      });
      void parseBody(request, response, (error?: unknown) => {
        if (error || !request.file) reject(translateMulterError(error, maxBytes));
        else resolve(sanitizeFileName(request.file.originalname));
      });
    }).finally(() => socket.setTimeout(defaultTimeoutMs));
  }

  return { declaredBytes: Math.min(contentLength, maxBytes), receiveFile };
}
