import { readFile } from 'node:fs/promises';

import { AppError } from '../../core/errors.js';

const SIGNATURE_BYTES = 8;
// The length, the type and the checksum.
const CHUNK_FRAMING_BYTES = 12;
const IMAGE_CHUNK_TYPES = ['IHDR', 'PLTE', 'tRNS', 'acTL', 'fcTL', 'IDAT', 'fdAT', 'IEND'];

/** sharp decodes only the first frame of an APNG, so this drops its metadata chunks instead. */
export async function readAnimatedPng(filePath: string): Promise<Buffer> {
  const content = await readFile(filePath);
  let keptBytes = SIGNATURE_BYTES;
  for (let start = SIGNATURE_BYTES; start + CHUNK_FRAMING_BYTES <= content.length;) {
    const end = start + CHUNK_FRAMING_BYTES + content.readUInt32BE(start);
    const type = content.toString('latin1', start + 4, start + 8);
    if (IMAGE_CHUNK_TYPES.includes(type)) keptBytes += content.copy(content, keptBytes, start, end);
    if (type === 'IEND') return content.subarray(0, keptBytes);
    start = end;
  }
  throw new AppError('corrupt_file', 'file is a PNG without an IEND chunk');
}
