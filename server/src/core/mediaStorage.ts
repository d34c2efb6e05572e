/** `upload` holds the received bytes until processing ends and is never served. */
export type MediaVariant = 'upload' | 'full' | 'preview';

/** Stores the files of each media row under its `publicId`. */
export interface MediaStorage {
  /** Identifies the volume, so that an instance can detect a directory that is not mounted. */
  readonly storageId: string;
  /** Rejects unless the volume is mounted and writable. */
  checkAvailability(): Promise<void>;
  /** Must precede the first write. After `deleteFiles`, creating a file of `publicId` fails. */
  prepareFiles(publicId: string): Promise<void>;
  getFilePath(publicId: string, variant: MediaVariant): string;
  /** Deletes the `upload` variant and flushes the other variants to disk. */
  commitFiles(publicId: string): Promise<void>;
  /** Deletes every variant. Succeeds when there is none. */
  deleteFiles(publicId: string): Promise<void>;
}
