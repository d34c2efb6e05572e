import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { REPORT_REASONS } from '../core/enums.js';
import { timestamptz } from './columns.js';
import { comments } from './comments.js';
import { items } from './items.js';

export const reportReasonEnum = pgEnum('report_reason', REPORT_REASONS);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    /** A hash of the item and the reporting device, for deduplication. */
    reporterKey: text().notNull(),
    reason: reportReasonEnum().notNull(),
    text: text(),
    resolved: boolean().notNull().default(false),
    createdAt: timestamptz().notNull(),
  },
  (table) => [
    unique('reports_reporter_unique')
      .on(table.itemId, table.reporterKey, table.commentId)
      .nullsNotDistinct(),
    index('reports_open_index')
      .on(table.itemId, table.createdAt, table.id)
      .where(sql`not resolved`),
    index('reports_queue_index')
      .on(table.createdAt, table.id)
      .where(sql`not resolved`),
    index('reports_comment_index').on(table.commentId),
  ],
);
