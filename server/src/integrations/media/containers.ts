// The HEIC decoder and the video demuxers return what precedes the end of a truncated file without
// an error, so the lengths that the container declares are checked first.
import { open, type FileHandle } from 'node:fs/promises';

const HEADER_BYTES = 256;
const MAX_CHECKED_BOX_COUNT = 1000;
const CONTENT_BOX_TYPES = ['mdat', 'meta', 'moof', 'moov'];
const WEBM_SEGMENT_ID = Buffer.from('18538067', 'hex');

async function readBytes(file: FileHandle, position: number, length: number): Promise<Buffer> {
  return (await file.read(Buffer.alloc(length), 0, length, position)).buffer;
}

/** For MP4, MOV, HEIC and AVIF. A vendor's trailer after the content is not a box and is ignored. */
async function hasTruncatedBox(file: FileHandle, fileSize: number): Promise<boolean> {
  let position = 0;
  for (let count = 0; count < MAX_CHECKED_BOX_COUNT && position < fileSize; count++) {
    const header = await readBytes(file, position, 16);
    const shortSize = header.readUInt32BE(0);
    const size = shortSize === 1 ? Number(header.readBigUInt64BE(8)) : shortSize;
    if (size === 0) return false;
    position += size;
    if (position > fileSize) return CONTENT_BOX_TYPES.includes(header.toString('latin1', 4, 8));
  }
  return false;
}

function hasTruncatedSegment(header: Buffer, fileSize: number): boolean {
  const sizeOffset = header.indexOf(WEBM_SEGMENT_ID) + WEBM_SEGMENT_ID.length;
  // An EBML integer has one leading zero bit for each further byte, then a marker bit.
  const sizeLength = Math.clz32(header[sizeOffset] ?? 0) - 23;
  const mask = (1n << BigInt(7 * sizeLength)) - 1n;
  const size = BigInt(`0x0${header.toString('hex', sizeOffset, sizeOffset + sizeLength)}`) & mask;
  // A live recording sets every bit, which means that the size is unknown.
  return size !== mask && sizeOffset + sizeLength + Number(size) > fileSize;
}

/** False for a type that declares no length. */
export async function isTruncatedContainer(filePath: string, mime: string): Promise<boolean> {
  const file = await open(filePath);
  try {
    const { size } = await file.stat();
    if (mime === 'video/webm') {
      return hasTruncatedSegment(await readBytes(file, 0, HEADER_BYTES), size);
    }
    return /^video\/|^image\/(avif|hei[cf])$/.test(mime) && (await hasTruncatedBox(file, size));
  } finally {
    await file.close();
  }
}
