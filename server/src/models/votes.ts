import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { items } from './items.js';
import { users } from './users.js';

export const votes = pgTable(
  'votes',
  {
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.itemId, table.userId] }),
    index('votes_user_index').on(table.userId),
  ],
);
