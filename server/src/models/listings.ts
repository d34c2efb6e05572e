import { sql } from 'drizzle-orm';
import { index, json, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { CATEGORIES, LISTING_STATES } from '../core/enums.js';
import type { Media } from '../schemas/media.js';
import { timestamptz } from './columns.js';
import { items } from './items.js';
import { languageEnum, users } from './users.js';

export const categoryEnum = pgEnum('category', CATEGORIES);
export const listingStateEnum = pgEnum('listing_state', LISTING_STATES);

/** A trigger notifies `item_changes` when a listing is deleted or changes state. */
export const listings = pgTable(
  'listings',
  {
    itemId: uuid()
      .primaryKey()
      .references(() => items.id, { onDelete: 'cascade' }),
    category: categoryEnum().notNull(),
    language: languageEnum().notNull(),
    state: listingStateEnum().notNull().default('pending'),
    note: text(),
    /** With `cover`, what the Discover card shows of the Post. Set at review. */
    excerpt: text(),
    cover: json().$type<Media>(),
    reviewerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    requestedAt: timestamptz().notNull(),
    reviewedAt: timestamptz(),
  },
  (table) => [
    index('listings_feed_index')
      .on(table.reviewedAt, table.itemId)
      .where(sql`state = 'approved'`),
    index('listings_language_feed_index')
      .on(table.language, table.reviewedAt, table.itemId)
      .where(sql`state = 'approved'`),
    index('listings_category_feed_index')
      .on(table.language, table.category, table.reviewedAt, table.itemId)
      .where(sql`state = 'approved'`),
    index('listings_queue_index')
      .on(table.requestedAt, table.itemId)
      .where(sql`state = 'pending'`),
    index('listings_reviewer_index').on(table.reviewerId),
  ],
);
export type ListingRow = typeof listings.$inferSelect;

/** Selects a `Listing`. */
export const listingColumns = {
  state: listings.state,
  category: listings.category,
  language: listings.language,
  note: listings.note,
};
