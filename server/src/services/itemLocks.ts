import { eq, inArray } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';

import type { AppContext } from '../core/context.js';
import type { Executor } from '../db/database.js';
import { comments } from '../models/comments.js';
import { items, type ItemRow } from '../models/items.js';
import { users } from '../models/users.js';
import { votes } from '../models/votes.js';
import { requireReadableItem, type ItemCredentials, type ItemSummary } from './itemAccess.js';

// Every transaction locks users, then items, then the rows that belong to an item. Deleting a
// vote or a comment updates its item through a trigger, which alone would reverse that order.

/** Locks an item of any status until `transaction` ends. Returns undefined when there is none. */
export async function lockItem(
  transaction: Executor,
  itemId: string,
): Promise<Pick<ItemRow, 'status'> | undefined> {
  const [item] = await transaction
    .select({ status: items.status })
    .from(items)
    .where(eq(items.id, itemId))
    .for('no key update');
  return item;
}

/** Checks access under the lock, so that nothing is added to an item that was removed meanwhile. */
export async function lockReadableItem(
  context: AppContext,
  itemId: string,
  credentials: ItemCredentials,
  transaction: Executor,
): Promise<ItemSummary> {
  await lockItem(transaction, itemId);
  return requireReadableItem(context, itemId, credentials, transaction);
}

/** Locks a user against new rows, and every item that they own, voted on or commented on. */
export async function lockUserWithItems(transaction: Executor, userId: string): Promise<void> {
  await transaction.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');

  const itemIds = union(
    transaction.select({ id: items.id }).from(items).where(eq(items.ownerId, userId)),
    transaction.select({ id: votes.itemId }).from(votes).where(eq(votes.userId, userId)),
    transaction.select({ id: comments.itemId }).from(comments).where(eq(comments.authorId, userId)),
  );
  await transaction
    .select({ id: items.id })
    .from(items)
    .where(inArray(items.id, itemIds))
    .orderBy(items.id)
    .for('no key update');
}
