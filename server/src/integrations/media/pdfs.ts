import { readFile, rename } from 'node:fs/promises';
import { AppError } from '../../core/errors.js';
import type { MediaFilePaths, ProcessedMedia } from '../../core/mediaProcessor.js';

// A linearized PDF has an end marker after its first page, but declares its length in its first 1 KiB.
function getDeclaredLength(content: Buffer): number {
  const header = content.toString('latin1', 0, 1024);
  return Number(/\/Linearized\b[^>]*\/L\s+(\d+)/.exec(header)?.[1] ?? 0);
}

/** Keeps the bytes unchanged, so that signed and encrypted documents stay valid. */
export async function processPdf(paths: MediaFilePaths): Promise<ProcessedMedia> {
  const content = await readFile(paths.upload);
  if (content.lastIndexOf('%%EOF') === -1 || content.length < getDeclaredLength(content)) {
    throw new AppError('corrupt_file', 'file is a truncated PDF');
  }
  await rename(paths.upload, paths.full);
  return { kind: 'pdf', mime: 'application/pdf', bytes: content.length };
}
