import { pgTable, text } from 'drizzle-orm/pg-core';

/** Identifies the settings that every instance on this database must share. */
export const fingerprints = pgTable('fingerprints', {
  name: text().primaryKey(),
  value: text().notNull(),
});
