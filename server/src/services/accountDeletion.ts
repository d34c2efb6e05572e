import { eq, isNull } from 'drizzle-orm';

import type { AppContext } from '../core/context.js';
import type { Executor } from '../db/database.js';
import { runTransaction } from '../db/transaction.js';
import { media } from '../models/media.js';
import { users } from '../models/users.js';
import { lockUserWithItems } from './itemLocks.js';
import { deleteMedia } from './mediaDeletion.js';

/** The user's media rows remain without an owner: they are not served, and cleanup finds them. */
export async function deleteUser(transaction: Executor, userId: string): Promise<void> {
  await lockUserWithItems(transaction, userId);
  await transaction.delete(users).where(eq(users.id, userId));
}

export async function deleteAccount(context: AppContext, userId: string): Promise<void> {
  await runTransaction(context.db, (transaction) => deleteUser(transaction, userId));
  await deleteMedia(context, isNull(media.ownerId));
}
