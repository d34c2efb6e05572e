import { and, eq, gt, sql } from 'drizzle-orm';

import type { AppContext } from '../core/context.js';
import type { Executor } from '../db/database.js';
import { items } from '../models/items.js';
import { listingColumns, listings } from '../models/listings.js';
import { isOrphanedMedia, media } from '../models/media.js';
import type { Page } from '../schemas/common.js';
import type { Item, OwnedItem } from '../schemas/items.js';
import {
  createItemNotFoundError,
  hasLastingAccess,
  requireReadableItem,
  type ItemCredentials,
  type ItemSummary,
} from './itemAccess.js';
import { findItemRecord, toItem } from './itemRecords.js';
import { deleteMedia } from './mediaDeletion.js';
import { buildKeysetClauses, buildPage, type Keyset } from './pagination.js';

const NEWEST_FIRST: Keyset = { timeColumn: items.createdAt, idColumn: items.id, direction: 'desc' };

/** Reads the content of an item whose access has been checked. */
export async function readItem(
  context: AppContext,
  summary: ItemSummary,
  credentials: ItemCredentials,
  executor: Executor = context.db,
): Promise<Item> {
  const record = await findItemRecord(executor, {
    itemId: summary.id,
    userId: credentials.user?.id ?? null,
    now: context.clock.now(),
  });
  if (!record) throw createItemNotFoundError();
  return toItem(record, { includesToken: hasLastingAccess(summary, credentials) });
}

export async function getItem(
  context: AppContext,
  itemId: string,
  credentials: ItemCredentials,
): Promise<Item> {
  return readItem(context, await requireReadableItem(context, itemId, credentials), credentials);
}

/** Also deletes a removed item, which its owner still sees in their list. */
export async function deleteItem(
  context: AppContext,
  itemId: string,
  ownerId: string,
): Promise<void> {
  const { rowCount } = await context.db
    .delete(items)
    .where(
      and(
        eq(items.id, itemId),
        eq(items.ownerId, ownerId),
        gt(items.expiresAt, context.clock.now()),
      ),
    );
  if (rowCount === 0) throw createItemNotFoundError();
  await deleteMedia(context, sql`${eq(media.ownerId, ownerId)} and ${isOrphanedMedia}`);
}

export async function listOwnedItems(
  context: AppContext,
  ownerId: string,
  cursor: string | undefined,
): Promise<Page<OwnedItem>> {
  const page = buildKeysetClauses(NEWEST_FIRST, cursor);
  const rows = await context.db
    .select({
      id: items.id,
      kind: items.kind,
      title: items.title,
      status: items.status,
      phraseHint: items.phraseHint,
      itemToken: items.itemToken,
      createdAt: items.createdAt,
      originalCreatedAt: items.originalCreatedAt,
      expiresAt: items.expiresAt,
      listing: listingColumns,
    })
    .from(items)
    .leftJoin(listings, eq(listings.itemId, items.id))
    .where(and(eq(items.ownerId, ownerId), gt(items.expiresAt, context.clock.now()), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);

  return buildPage(
    rows,
    (row) => ({ time: row.createdAt, id: row.id }),
    (row) => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
      originalCreatedAt: row.originalCreatedAt.toISOString(),
      expiresAt: row.expiresAt.toISOString(),
    }),
  );
}
