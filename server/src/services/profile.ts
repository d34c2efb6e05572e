import { eq, isNull } from 'drizzle-orm';

import type { AppContext } from '../core/context.js';
import { runTransaction } from '../db/transaction.js';
import { media } from '../models/media.js';
import { users } from '../models/users.js';
import type { UpdateMeRequest, User } from '../schemas/me.js';
import { lockUserWithItems } from './itemLocks.js';
import { deleteMedia } from './mediaDeletion.js';
import { getUser, toUser, updateUser } from './users.js';

export async function getProfile(context: AppContext, userId: string): Promise<User> {
  return toUser(await getUser(context.db, userId));
}

export async function updateProfile(
  context: AppContext,
  userId: string,
  changes: UpdateMeRequest,
): Promise<User> {
  if (Object.keys(changes).length === 0) return getProfile(context, userId);
  return toUser(await updateUser(context.db, userId, changes));
}

export async function deleteAccount(context: AppContext, userId: string): Promise<void> {
  await runTransaction(context.db, async (transaction) => {
    await lockUserWithItems(transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));
  });
  // The user's media rows outlive the commit, so after a crash here cleanup still finds the files.
  await deleteMedia(context, isNull(media.ownerId));
}
