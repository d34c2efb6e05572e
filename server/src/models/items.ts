import { sql } from 'drizzle-orm';
import { boolean, index, integer, json, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { ITEM_KINDS, ITEM_STATUSES } from '../core/enums.js';
import type { Segment } from '../schemas/segments.js';
import { bytea, timestamptz } from './columns.js';
import { users } from './users.js';

export const itemKindEnum = pgEnum('item_kind', ITEM_KINDS);
export const itemStatusEnum = pgEnum('item_status', ITEM_STATUSES);

/** A removed item whose content cleanup has not erased yet. */
export const hasRemovedContent = sql`status = 'removed' and json_array_length(segments) > 0`;

/**
 * Triggers keep `voteCount` and `commentCount`, and notify `item_changes` when a row is deleted or
 * its version, expiry or status changes, so cascades are covered too.
 */
export const items = pgTable(
  'items',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: itemKindEnum().notNull(),
    status: itemStatusEnum().notNull().default('live'),
    title: text().notNull(),
    /** Null once an expired or removed item has released its phrase. */
    phraseHash: bytea().unique('items_phrase_hash_unique'),
    phraseHint: text().notNull(),
    itemToken: text().notNull(),
    /** Tells a retry of the publish request from a clash on `phraseHash`. */
    idempotencyKey: uuid(),
    /** Stored as served, with the immutable facts of each file, so that a read is one row. */
    segments: json().$type<Segment[]>().notNull(),
    version: integer().notNull().default(1),
    commentsEnabled: boolean().notNull().default(true),
    voteCount: integer().notNull().default(0),
    commentCount: integer().notNull().default(0),
    createdAt: timestamptz().notNull(),
    originalCreatedAt: timestamptz().notNull(),
    updatedAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [
    index('items_owner_index').on(table.ownerId, table.createdAt, table.id),
    index('items_expiry_index').on(table.expiresAt),
    index('items_removed_content_index').on(table.id).where(hasRemovedContent),
  ],
);
export type ItemRow = typeof items.$inferSelect;
