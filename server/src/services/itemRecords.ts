import { eq, sql, type Placeholder, type SQL } from 'drizzle-orm';

import type { Executor } from '../db/database.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { items, type ItemRow } from '../models/items.js';
import { listings } from '../models/listings.js';
import { authorColumns, users } from '../models/users.js';
import { votes } from '../models/votes.js';
import type { Author } from '../schemas/common.js';
import type { Item } from '../schemas/items.js';

/** The condition under which an item may be served. */
export function isItemLive(now: Date | Placeholder): SQL {
  return sql`(${items.status} = 'live' and ${items.expiresAt} > ${now})`;
}

export const isItemListed = sql<boolean>`exists (select from ${listings} where ${eq(listings.itemId, items.id)} and ${listings.state} = 'approved')`;

export function hasUserVoted(userId: string | null | Placeholder): SQL<boolean> {
  return sql<boolean>`exists (select from ${votes} where ${eq(votes.itemId, items.id)} and ${votes.userId} = ${userId})`;
}

/** With `hasVoted`, selects an `ItemRecord` from `items` joined to its owner in `users`. */
export const itemRecordColumns = {
  id: items.id,
  kind: items.kind,
  title: items.title,
  version: items.version,
  createdAt: items.createdAt,
  originalCreatedAt: items.originalCreatedAt,
  updatedAt: items.updatedAt,
  expiresAt: items.expiresAt,
  author: authorColumns,
  segments: items.segments,
  itemToken: items.itemToken,
  commentsEnabled: items.commentsEnabled,
  voteCount: items.voteCount,
  commentCount: items.commentCount,
  isListed: isItemListed,
};

export type ItemRecord = Pick<ItemRow, keyof ItemRow & keyof Item> & {
  author: Author;
  hasVoted: boolean;
  isListed: boolean;
};

const getItemRecordQuery = definePreparedQuery('find_item_record', (executor) =>
  executor
    .select({ ...itemRecordColumns, hasVoted: hasUserVoted(sql.placeholder('userId')) })
    .from(items)
    .innerJoin(users, eq(users.id, items.ownerId))
    .where(
      sql`${items.id} = ${sql.placeholder('itemId')} and ${isItemLive(sql.placeholder('now'))}`,
    ),
);

/** Reads a live item without checking access. `userId` decides `hasVoted`. */
export async function findItemRecord(
  executor: Executor,
  query: { itemId: string; userId: string | null; now: Date },
): Promise<ItemRecord | undefined> {
  const [record] = await getItemRecordQuery(executor).execute(query);
  return record;
}

/** The token grants lasting access, so only a caller who has such access may see it. */
export function toItem(record: ItemRecord, { includesToken }: { includesToken: boolean }): Item {
  return {
    id: record.id,
    kind: record.kind,
    title: record.title,
    version: record.version,
    createdAt: record.createdAt.toISOString(),
    originalCreatedAt: record.originalCreatedAt.toISOString(),
    updatedAt: record.updatedAt.toISOString(),
    expiresAt: record.expiresAt.toISOString(),
    author: record.author,
    segments: record.segments,
    itemToken: includesToken ? record.itemToken : null,
    commentsEnabled: record.commentsEnabled,
    voteCount: record.voteCount,
    commentCount: record.commentCount,
    hasVoted: record.hasVoted,
    isListed: record.isListed,
  };
}
