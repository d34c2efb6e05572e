import { and, eq, ne, sql } from 'drizzle-orm';

import type { AppContext } from '../core/context.js';
import { AppError } from '../core/errors.js';
import type { MediaFilePaths, ProcessedMedia } from '../core/mediaProcessor.js';
import { generateRandomToken } from '../core/randomToken.js';
import type { Executor } from '../db/database.js';
import { runTransaction } from '../db/transaction.js';
import { media, type MediaRow } from '../models/media.js';
import { users } from '../models/users.js';
import { deleteMedia } from './mediaDeletion.js';
import { lockUser } from './users.js';

export interface Upload {
  /** An upper bound of the file's size, known before the file arrives. */
  declaredBytes: number;
  /** Writes the file to `filePath` and returns its name. */
  receiveFile(filePath: string): Promise<string | null>;
}

/** What differs between an attachment and an avatar. Both transactions hold the owner's lock. */
interface UploadSteps<Result> {
  checkAdmission(transaction: Executor): Promise<void>;
  processFile(paths: MediaFilePaths): Promise<ProcessedMedia>;
  /** Runs once the files are durable, in the transaction that makes `row` ready. */
  completeUpload(transaction: Executor, row: MediaRow): Promise<Result>;
}

const STORAGE_FULL_CODES = ['ENOSPC', 'EDQUOT'];

function createDeletedError(): AppError {
  return new AppError('not_found', 'the account or the upload was deleted during the request');
}

/** Serializes one user's quota checks and avatar changes. */
async function lockMediaOwner(transaction: Executor, ownerId: string): Promise<void> {
  if (!(await lockUser(transaction, eq(users.id, ownerId)))) throw createDeletedError();
}

function toStorageFullError(error: unknown): AppError | undefined {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  if (!STORAGE_FULL_CODES.includes(code)) return undefined;
  return new AppError('storage_full', 'the media volume has no free space', { cause: error });
}

/** Deletes what a failed upload left behind, and returns the error to report. */
async function discardUpload(
  context: AppContext,
  publicId: string,
  error: unknown,
): Promise<unknown> {
  const hasPublicId = eq(media.publicId, publicId);
  const wasDeleted =
    (await context.db.$count(media, and(hasPublicId, ne(media.state, 'deleting')))) === 0;
  // A commit can succeed and still report a failure; such a row is no longer `uploading`.
  await deleteMedia(context, sql`${hasPublicId} and ${media.state} = 'uploading'`);
  return wasDeleted ? createDeletedError() : (toStorageFullError(error) ?? error);
}

/** Inserts the row before any file exists, so that cleanup finds whatever a crash leaves. */
export async function storeUpload<Result>(
  context: AppContext,
  ownerId: string,
  upload: Upload,
  steps: UploadSteps<Result>,
): Promise<Result> {
  const { db, clock, mediaStorage } = context;
  const publicId = generateRandomToken();
  const paths = {
    upload: mediaStorage.getFilePath(publicId, 'upload'),
    full: mediaStorage.getFilePath(publicId, 'full'),
    preview: mediaStorage.getFilePath(publicId, 'preview'),
  };

  await runTransaction(db, async (transaction) => {
    await lockMediaOwner(transaction, ownerId);
    await steps.checkAdmission(transaction);
    const now = clock.now();
    await transaction.insert(media).values({
      publicId,
      ownerId,
      state: 'uploading',
      bytes: upload.declaredBytes,
      createdAt: now,
      updatedAt: now,
    });
    // Before the commit, so that whoever deletes the row also makes every later write fail.
    await mediaStorage.prepareFiles(publicId).catch((error: unknown) => {
      throw (
        toStorageFullError(error) ??
        new AppError('service_unavailable', 'the media volume is unavailable', {
          cause: error,
        })
      );
    });
  });

  try {
    const pageName = await upload.receiveFile(paths.upload);
    const processed = await steps.processFile(paths);
    await mediaStorage.commitFiles(publicId);

    return await runTransaction(db, async (transaction) => {
      await lockMediaOwner(transaction, ownerId);
      const [row] = await transaction
        .update(media)
        .set({ ...processed, pageName, state: 'ready', updatedAt: clock.now() })
        .where(and(eq(media.publicId, publicId), eq(media.state, 'uploading')))
        .returning();
      if (!row) throw createDeletedError();
      return steps.completeUpload(transaction, row);
    });
  } catch (error) {
    throw await discardUpload(context, publicId, error);
  }
}
