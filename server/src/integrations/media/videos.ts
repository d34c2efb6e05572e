import { closeSync, fstatSync, openSync, readSync, writeSync } from 'node:fs';
import {
  Conversion,
  CustomSource,
  Input,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  WEBM,
  WebMOutputFormat,
  type InputTrack,
  type StreamTargetChunk,
} from 'mediabunny';
import { AppError } from '../../core/errors.js';
import { LIMITS } from '../../core/limits.js';
import type { MediaFilePaths, ProcessedMedia } from '../../core/mediaProcessor.js';

export interface RemuxRequest {
  paths: MediaFilePaths;
  isWebm: boolean;
}

const CACHE_BYTES = 256 * 1024;
const MAX_EDGE = 16_384;
// A forged index can point at the same bytes many times, and so fill the disk.
const MAX_GROWTH_BYTES = 16 * 1024 * 1024;
const PLAYABLE_VIDEO_CODECS = ['avc', 'hevc', 'vp8', 'vp9', 'av1'];

// Warnings about a user's file would interleave with the JSON log.
Logging.level = LogLevel.Silent;

// This module runs in a worker thread, where synchronous reads and writes are the fastest kind.
function createFileSource(descriptor: number): CustomSource {
  return new CustomSource({
    getSize: () => fstatSync(descriptor).size,
    read(start, end) {
      const buffer = Buffer.allocUnsafeSlow(end - start);
      return buffer.subarray(0, readSync(descriptor, buffer, 0, buffer.length, start));
    },
    maxCacheSize: CACHE_BYTES,
  });
}

// mediabunny's FilePathTarget ignores a short write, which is how a disk reports that it is full.
function createFileTarget(descriptor: number, maxBytes: number): StreamTarget {
  const writable = new WritableStream<StreamTargetChunk>({
    write({ data, position }) {
      if (position + data.length > maxBytes) {
        throw new AppError('corrupt_file', 'the index declares more data than the file holds');
      }
      for (let offset = 0; offset < data.length;) {
        offset += writeSync(descriptor, data, offset, data.length - offset, position + offset);
      }
    },
  });
  return new StreamTarget(writable);
}

async function selectAudioTracks(input: Input): Promise<InputTrack[]> {
  const tracks = await input.getAudioTracks();
  // An iPhone records spatial audio (APAC) as a second encoding of its stereo track's sound.
  const codecIds = await Promise.all(tracks.map((track) => track.getInternalCodecId()));
  const otherTracks = tracks.filter((_, index) => codecIds[index] !== 'apac');
  return otherTracks.length > 0 ? otherTracks : tracks;
}

async function copyTracks(input: Input, tracks: InputTrack[], output: Output): Promise<void> {
  // The default estimate comes from the first packets and is too low for a variable frame rate.
  const getTrackOptions = async (
    track: InputTrack,
  ): Promise<{ discard: true } | { maximumPacketCount: number }> =>
    tracks.includes(track)
      ? { maximumPacketCount: (await track.computePacketStats()).packetCount }
      : { discard: true };

  const conversion = await Conversion.init({
    input,
    output,
    video: getTrackOptions,
    audio: getTrackOptions,
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  const lostTrack = conversion.discardedTracks.find(({ track }) => tracks.includes(track));
  if (lostTrack) {
    throw new AppError(
      'unsupported_codec',
      `the ${lostTrack.track.type} track cannot be copied: ${lostTrack.reason}`,
    );
  }
  await conversion.execute();
}

async function remuxInput(
  input: Input,
  isWebm: boolean,
  target: StreamTarget,
): Promise<Omit<ProcessedMedia, 'bytes'>> {
  const videoTrack = await input.getPrimaryVideoTrack();
  if (!videoTrack) throw new AppError('corrupt_file', 'file has no readable video track');
  if (!PLAYABLE_VIDEO_CODECS.includes((await videoTrack.getCodec()) ?? '')) {
    throw new AppError(
      'unsupported_codec',
      `the video codec must be one of ${PLAYABLE_VIDEO_CODECS.join(', ')}`,
    );
  }

  const width = Math.round(await videoTrack.getDisplayWidth());
  const height = Math.round(await videoTrack.getDisplayHeight());
  if (![width, height].every((edge) => edge >= 1 && edge <= MAX_EDGE)) {
    throw new AppError('corrupt_file', `video width and height must be from 1 to ${MAX_EDGE}`);
  }

  const tracks = [videoTrack, ...(await selectAudioTracks(input))];
  const startSec = Math.max(0, await input.getFirstTimestamp(tracks));
  const durationSec = (await input.computeDuration(tracks)) - startSec;
  // A camera that stops at the limit overshoots it by a few frames.
  if (Math.round(durationSec) > LIMITS.videoMaxDurationSec) {
    throw new AppError(
      'video_too_long',
      `video lasts ${Math.round(durationSec)} seconds; the limit is ${LIMITS.videoMaxDurationSec}`,
    );
  }

  const format = isWebm ? new WebMOutputFormat() : new Mp4OutputFormat({ fastStart: 'reserve' });
  await copyTracks(input, tracks, new Output({ format, target }));
  return {
    kind: 'video',
    mime: format.mimeType,
    width,
    height,
    durationSec: Math.round(durationSec * 1000) / 1000,
  };
}

/** Copies the picture and sound, without tags or metadata tracks, into a file with its index first. */
export async function processVideo({ paths, isWebm }: RemuxRequest): Promise<ProcessedMedia> {
  const inputDescriptor = openSync(paths.upload, 'r');
  const input = new Input({
    source: createFileSource(inputDescriptor),
    formats: isWebm ? [WEBM] : [MP4, QTFF],
  });
  try {
    const outputDescriptor = openSync(paths.full, 'w');
    try {
      const maxBytes = fstatSync(inputDescriptor).size + MAX_GROWTH_BYTES;
      const video = await remuxInput(input, isWebm, createFileTarget(outputDescriptor, maxBytes));
      return { ...video, bytes: fstatSync(outputDescriptor).size };
    } finally {
      closeSync(outputDescriptor);
    }
  } finally {
    input.dispose();
    closeSync(inputDescriptor);
  }
}
