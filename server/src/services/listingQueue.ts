import { and, eq, sql } from 'drizzle-orm';

import type { AppContext } from '../core/context.js';
import { items } from '../models/items.js';
import { listingColumns, listings } from '../models/listings.js';
import { users } from '../models/users.js';
import type { PendingListing } from '../schemas/admin.js';
import type { Page } from '../schemas/common.js';
import { hasUserVoted, isItemLive, itemRecordColumns, toItem } from './itemRecords.js';
import { buildKeysetClauses, buildPage } from './pagination.js';

export async function listPendingListings(
  context: AppContext,
  adminId: string,
  cursor: string | undefined,
): Promise<Page<PendingListing>> {
  const { where, orderBy, limit } = buildKeysetClauses(
    { timeColumn: listings.requestedAt, idColumn: listings.itemId, direction: 'asc' },
    cursor,
  );
  const rows = await context.db
    .select({
      ...itemRecordColumns,
      // For a multi-row query PostgreSQL would answer the usual subquery by hashing every listing.
      isListed: sql<boolean>`false`,
      hasVoted: hasUserVoted(adminId),
      listing: listingColumns,
      requestedAt: listings.requestedAt,
    })
    .from(listings)
    .innerJoin(items, eq(items.id, listings.itemId))
    .innerJoin(users, eq(users.id, items.ownerId))
    .where(and(eq(listings.state, 'pending'), isItemLive(context.clock.now()), where))
    .orderBy(...orderBy)
    .limit(limit);

  return buildPage(
    rows,
    ({ id, requestedAt }) => ({ id, time: requestedAt }),
    ({ listing, requestedAt, ...record }) => ({
      item: toItem(record, { includesToken: false }),
      listing,
      requestedAt: requestedAt.toISOString(),
    }),
  );
}
