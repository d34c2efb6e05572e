import { and, eq, sql } from 'drizzle-orm';

import type { AppContext } from '../core/context.js';
import type { Executor } from '../db/database.js';
import { runTransaction } from '../db/transaction.js';
import { media, type MediaRow } from '../models/media.js';
import type { User } from '../schemas/me.js';
import { deleteMedia } from './mediaDeletion.js';
import { getMediaUrl } from './mediaResponse.js';
import { storeUpload, type Upload } from './mediaUploads.js';
import { consumeRateLimits } from './rateLimits.js';
import { toUser, updateUser } from './users.js';

export async function replaceAvatar(
  transaction: Executor,
  userId: string,
  avatar: MediaRow | null,
): Promise<User> {
  // First, because this update locks the user and so orders concurrent replacements.
  const user = await updateUser(transaction, userId, {
    avatarUrl: avatar && getMediaUrl(avatar.publicId, 'full'),
  });
  await transaction
    .update(media)
    .set({ state: 'deleting' })
    .where(and(eq(media.ownerId, userId), eq(media.state, 'avatar')));
  if (avatar)
    await transaction.update(media).set({ state: 'avatar' }).where(eq(media.id, avatar.id));
  return toUser(user);
}

function deleteReplacedAvatars(context: AppContext, userId: string): Promise<void> {
  return deleteMedia(context, sql`${media.ownerId} = ${userId} and ${media.state} = 'deleting'`);
}

/** An avatar is outside the quota and open to unverified accounts, so a rate limit bounds it. */
export async function uploadAvatar(
  context: AppContext,
  userId: string,
  upload: Upload,
): Promise<User> {
  const user = await storeUpload(context, userId, upload, {
    checkAdmission: (transaction) =>
      consumeRateLimits(context, [{ rule: 'avatarUploadsPerUser', subject: userId }], transaction),
    processFile: (paths) => context.mediaProcessor.processAvatar(paths),
    completeUpload: (transaction, row) => replaceAvatar(transaction, userId, row),
  });
  await deleteReplacedAvatars(context, userId);
  return user;
}

export async function deleteAvatar(context: AppContext, userId: string): Promise<User> {
  const user = await runTransaction(context.db, (transaction) =>
    replaceAvatar(transaction, userId, null),
  );
  await deleteReplacedAvatars(context, userId);
  return user;
}
