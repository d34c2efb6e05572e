import { eq } from 'drizzle-orm';

import type { AppContext } from '../core/context.js';
import { AppError } from '../core/errors.js';
import { runTransaction } from '../db/transaction.js';
import { listingColumns, listings } from '../models/listings.js';
import type { Listing, ListingRequest } from '../schemas/listings.js';
import { lockOwnedItem } from './itemAccess.js';

export function requestListing(
  context: AppContext,
  itemId: string,
  ownerId: string,
  request: ListingRequest,
): Promise<Listing> {
  return runTransaction(context.db, async (transaction) => {
    const item = await lockOwnedItem(context, itemId, ownerId, transaction);
    if (item.kind === 'board')
      throw new AppError('board_not_listable', 'only a Post can be listed on Discover');

    const values = { ...request, requestedAt: context.clock.now() };
    const [listing] = await transaction
      .insert(listings)
      .values({ itemId, ...values })
      .onConflictDoUpdate({
        target: listings.itemId,
        set: { ...values, state: 'pending', note: null, reviewerId: null, reviewedAt: null },
        setWhere: eq(listings.state, 'rejected'),
      })
      .returning(listingColumns);
    if (!listing) throw new AppError('listing_exists', 'the Post is already pending or approved');
    return listing;
  });
}

export function withdrawListing(
  context: AppContext,
  itemId: string,
  ownerId: string,
): Promise<void> {
  return runTransaction(context.db, async (transaction) => {
    await lockOwnedItem(context, itemId, ownerId, transaction);
    await transaction.delete(listings).where(eq(listings.itemId, itemId));
  });
}
