import { sql } from 'drizzle-orm';
import { doublePrecision, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from './columns.js';
import { items } from './items.js';
import { users } from './users.js';

export const mediaKindEnum = pgEnum('media_kind', ['photo', 'video', 'pdf']);
export const mediaStateEnum = pgEnum('media_state', [
  'uploading',
  'ready',
  'attached',
  'avatar',
  'deleting',
]);

/** Media that nothing refers to any more. Its files are deleted first, and then its row. */
export const isOrphanedMedia = sql`(state = 'deleting' or owner_id is null or (state = 'attached' and item_id is null))`;
export const isUnattachedUpload = sql`state in ('uploading', 'ready')`;

/** A row is the only record of its files, so neither foreign key cascades. */
export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey().defaultRandom(),
    publicId: text().notNull().unique('media_public_id_unique'),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    itemId: uuid().references(() => items.id, { onDelete: 'set null' }),
    state: mediaStateEnum().notNull(),
    /** Null while uploading. */
    kind: mediaKindEnum(),
    mime: text().notNull().default('application/octet-stream'),
    bytes: integer().notNull().default(0),
    width: integer(),
    height: integer(),
    durationSec: doublePrecision(),
    pageName: text(),
    thumbhash: text(),
    createdAt: timestamptz().notNull(),
    updatedAt: timestamptz().notNull(),
  },
  (table) => [
    index('media_owner_index').on(table.ownerId),
    index('media_item_index').on(table.itemId),
    index('media_orphaned_index').on(table.id).where(isOrphanedMedia),
    index('media_unattached_index').on(table.createdAt).where(isUnattachedUpload),
  ],
);
export type MediaRow = typeof media.$inferSelect;
