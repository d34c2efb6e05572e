import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { timestamptz } from './columns.js';

/** Fixed-window counters. A row past `windowEndsAt` counts as absent. */
export const rateLimits = pgTable(
  'rate_limits',
  { key: text().primaryKey(), count: integer().notNull(), windowEndsAt: timestamptz().notNull() },
  (table) => [index('rate_limits_expiry_index').on(table.windowEndsAt)],
);
