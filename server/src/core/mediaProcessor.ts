import type { MediaVariant } from './mediaStorage.js';

export type MediaKind = 'photo' | 'video' | 'pdf';

export type MediaFilePaths = Record<MediaVariant, string>;

export interface ProcessedMedia {
  kind: MediaKind;
  /** The type and size of the `full` variant. */
  mime: string;
  bytes: number;
  width?: number;
  height?: number;
  durationSec?: number;
  thumbhash?: string;
}

/** Reads the `upload` file and writes the served variants. Rejects a bad file with an AppError. */
export interface MediaProcessor {
  processAttachment(paths: MediaFilePaths): Promise<ProcessedMedia>;
  processAvatar(paths: MediaFilePaths): Promise<ProcessedMedia>;
}
