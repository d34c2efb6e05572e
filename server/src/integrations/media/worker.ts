import { readFile } from 'node:fs/promises';
import { AppError, type ErrorCode } from '../../core/errors.js';
import type { ProcessedMedia } from '../../core/mediaProcessor.js';
import { processVideo, type RemuxRequest } from './videos.js';

export interface DecodedImage {
  width: number;
  height: number;
  /** RGBA, row by row. */
  data: Uint8ClampedArray;
}

/** Errors travel as values, because cloning an Error between threads drops its `code`. */
export type TaskResult<Value> =
  | { value: Value }
  | { refusal: { code: ErrorCode; message: string } }
  | { systemError: { code: string; message: string } };

async function captureResult<Value>(task: () => Promise<Value>): Promise<TaskResult<Value>> {
  try {
    return { value: await task() };
  } catch (error) {
    if (error instanceof AppError) return { refusal: { code: error.code, message: error.message } };
    if (error instanceof Error && 'syscall' in error && 'code' in error) {
      return { systemError: { code: String(error.code), message: error.message } };
    }
    return { refusal: { code: 'corrupt_file', message: 'file is truncated or malformed' } };
  }
}

export async function decodeHeic(filePath: string): Promise<TaskResult<DecodedImage>> {
  // Loaded on first use, so that a thread that only remuxes does not hold libheif in memory.
  const { default: decode } = await import('heic-decode');
  return captureResult(async () => decode({ buffer: await readFile(filePath) }));
}

export function remuxVideo(request: RemuxRequest): Promise<TaskResult<ProcessedMedia>> {
  return captureResult(() => processVideo(request));
}
