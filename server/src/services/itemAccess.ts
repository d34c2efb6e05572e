import { timingSafeEqual } from 'node:crypto';

import { and, eq, sql } from 'drizzle-orm';

import type { AuthenticatedUser } from '../core/authenticatedUser.js';
import type { AppContext } from '../core/context.js';
import { AppError } from '../core/errors.js';
import type { Executor } from '../db/database.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { items, type ItemRow } from '../models/items.js';
import { listings } from '../models/listings.js';
import { reports } from '../models/reports.js';
import { isItemListed, isItemLive } from './itemRecords.js';

/** What a request presents to reach an item. */
export interface ItemCredentials {
  user: AuthenticatedUser | null;
  itemToken: string | undefined;
}

/** A live item without its content. */
export type ItemSummary = Pick<
  ItemRow,
  | 'id'
  | 'ownerId'
  | 'kind'
  | 'itemToken'
  | 'version'
  | 'commentsEnabled'
  | 'originalCreatedAt'
  | 'expiresAt'
> & {
  isListed: boolean;
  /** Awaiting a listing decision, or reported. */
  isUnderReview: boolean;
};

const itemSummaryColumns = {
  id: items.id,
  ownerId: items.ownerId,
  kind: items.kind,
  itemToken: items.itemToken,
  version: items.version,
  commentsEnabled: items.commentsEnabled,
  originalCreatedAt: items.originalCreatedAt,
  expiresAt: items.expiresAt,
  isListed: isItemListed,
  isUnderReview: sql<boolean>`
    exists (select from ${listings} where ${eq(listings.itemId, items.id)} and ${listings.state} = 'pending')
    or exists (select from ${reports} where ${eq(reports.itemId, items.id)} and not ${reports.resolved})`,
};

const getItemSummaryQuery = definePreparedQuery('find_item_summary', (executor) =>
  executor
    .select(itemSummaryColumns)
    .from(items)
    .where(and(eq(items.id, sql.placeholder('itemId')), isItemLive(sql.placeholder('now')))),
);

/** Missing, expired, removed and forbidden items must be indistinguishable. */
export function createItemNotFoundError(): AppError {
  return new AppError('not_found', 'no live item matches the request');
}

function isSameToken(expected: string, actual: string): boolean {
  const [expectedBytes, actualBytes] = [Buffer.from(expected), Buffer.from(actual)];
  return expectedBytes.length === actualBytes.length && timingSafeEqual(expectedBytes, actualBytes);
}

/** Access that outlasts a listing or a review: the owner's, or a token holder's. */
export function hasLastingAccess(item: ItemSummary, { user, itemToken }: ItemCredentials): boolean {
  return (
    user?.id === item.ownerId || (itemToken !== undefined && isSameToken(item.itemToken, itemToken))
  );
}

export function canReadItem(item: ItemSummary, credentials: ItemCredentials): boolean {
  return (
    hasLastingAccess(item, credentials) ||
    item.isListed ||
    (credentials.user?.role === 'admin' && item.isUnderReview)
  );
}

/** Reads a live item without checking access. */
export async function findItemSummary(
  context: AppContext,
  itemId: string,
  executor: Executor = context.db,
): Promise<ItemSummary | undefined> {
  const [item] = await getItemSummaryQuery(executor).execute({ itemId, now: context.clock.now() });
  return item;
}

export async function requireReadableItem(
  context: AppContext,
  itemId: string,
  credentials: ItemCredentials,
  executor: Executor = context.db,
): Promise<ItemSummary> {
  const item = await findItemSummary(context, itemId, executor);
  if (!item || !canReadItem(item, credentials)) throw createItemNotFoundError();
  return item;
}

/** Locks a live item of `ownerId` until `transaction` ends. */
export async function lockOwnedItem(
  context: AppContext,
  itemId: string,
  ownerId: string,
  transaction: Executor,
): Promise<ItemSummary> {
  const [item] = await transaction
    .select(itemSummaryColumns)
    .from(items)
    .where(and(eq(items.id, itemId), eq(items.ownerId, ownerId), isItemLive(context.clock.now())))
    .for('no key update');
  // The item can expire during the wait for the lock.
  if (!item || item.expiresAt <= context.clock.now()) throw createItemNotFoundError();
  return item;
}
