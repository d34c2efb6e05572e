import { and, eq, inArray, not, type SQL } from 'drizzle-orm';

import type { AppContext } from '../core/context.js';
import { AppError } from '../core/errors.js';
import type { Executor } from '../db/database.js';
import { runTransaction } from '../db/transaction.js';
import { comments } from '../models/comments.js';
import { items } from '../models/items.js';
import { listingColumns, listings } from '../models/listings.js';
import { reports } from '../models/reports.js';
import { users } from '../models/users.js';
import type { ReviewListingRequest } from '../schemas/admin.js';
import type { Listing } from '../schemas/listings.js';
import { createItemNotFoundError, findItemSummary, type ItemSummary } from './itemAccess.js';
import { lockItem, lockUserWithItems } from './itemLocks.js';
import { isItemLive } from './itemRecords.js';
import { buildListingCard } from './listingCards.js';
import { endUserSessions } from './sessions.js';
import { lockUser, updateUser } from './users.js';

function createAlreadyReviewedError(): AppError {
  return new AppError('already_reviewed', 'another decision on this item came first');
}

/**
 * Runs `decide` under the item's lock, so that of two admins one decides and the other is told.
 * An item that was never submitted or reported is unknown to admins.
 */
function decideOnItem<Result>(
  context: AppContext,
  itemId: string,
  decide: (transaction: Executor, item: ItemSummary) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.db, async (transaction) => {
    if ((await lockItem(transaction, itemId))?.status === 'removed')
      throw createAlreadyReviewedError();

    const item = await findItemSummary(context, itemId, transaction);
    const isKnownToAdmins =
      (await transaction.$count(listings, eq(listings.itemId, itemId))) > 0 ||
      (await transaction.$count(reports, eq(reports.itemId, itemId))) > 0;
    if (!item || !isKnownToAdmins) throw createItemNotFoundError();
    return decide(transaction, item);
  });
}

/** Stops serving the matching items and frees their phrases. Cleanup deletes their content. */
async function removeItems(transaction: Executor, condition: SQL | undefined): Promise<void> {
  const itemIds = transaction.select({ id: items.id }).from(items).where(condition);
  await transaction.delete(listings).where(inArray(listings.itemId, itemIds));
  await transaction.delete(reports).where(inArray(reports.itemId, itemIds));
  await transaction.update(items).set({ status: 'removed', phraseHash: null }).where(condition);
}

export function reviewListing(
  context: AppContext,
  itemId: string,
  reviewerId: string,
  { state, note }: ReviewListingRequest,
): Promise<Listing> {
  return decideOnItem(context, itemId, async (transaction) => {
    const card = await buildListingCard(transaction, itemId);
    const [listing] = await transaction
      .update(listings)
      .set({ ...card, state, note: note || null, reviewerId, reviewedAt: context.clock.now() })
      .where(and(eq(listings.itemId, itemId), eq(listings.state, 'pending')))
      .returning(listingColumns);
    if (!listing) throw createAlreadyReviewedError();
    return listing;
  });
}

export function dismissReports(context: AppContext, itemId: string): Promise<void> {
  return decideOnItem(context, itemId, async (transaction) => {
    const { rowCount } = await transaction
      .update(reports)
      .set({ resolved: true })
      .where(and(eq(reports.itemId, itemId), not(reports.resolved)));
    if (rowCount === 0) throw createAlreadyReviewedError();
  });
}

export function removeItem(context: AppContext, itemId: string): Promise<void> {
  return decideOnItem(context, itemId, async (transaction, item) => {
    if (!item.isListed && !item.isUnderReview) throw createAlreadyReviewedError();
    await removeItems(transaction, eq(items.id, itemId));
  });
}

export function suspendUser(context: AppContext, userId: string): Promise<void> {
  return runTransaction(context.db, async (transaction) => {
    await lockUserWithItems(transaction, userId);
    const user = await lockUser(transaction, eq(users.id, userId));
    if (!user) throw new AppError('not_found', 'no user matches the request');
    if (user.role === 'admin')
      throw new AppError('forbidden', 'an admin cannot be suspended before the role is revoked');

    const now = context.clock.now();
    await updateUser(transaction, userId, { suspendedAt: user.suspendedAt ?? now });
    await endUserSessions(transaction, userId);
    await transaction.delete(comments).where(eq(comments.authorId, userId));
    await removeItems(transaction, and(eq(items.ownerId, userId), isItemLive(now)));
  });
}
