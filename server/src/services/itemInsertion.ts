import { and, eq, getTableColumns, not, sql } from 'drizzle-orm';

import type { Executor } from '../db/database.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { items, type ItemRow } from '../models/items.js';
import { isItemLive } from './itemRecords.js';
import { admitPhraseAttempt, type PhraseAttempt } from './phraseLimit.js';

export type NewItemRow = ItemRow & { phraseHash: Buffer };

// A cooldown refuses a free phrase too, or a refusal would reveal that a phrase is taken.
const getInsertQuery = definePreparedQuery('insert_item', (executor) => {
  const values = Object.entries(getTableColumns(items)).map(([name, column]) =>
    sql.param(sql.placeholder(name), column),
  );
  return executor
    .insert(items)
    .select(sql`select ${sql.join(values, sql`, `)} where ${admitPhraseAttempt(sql`false`)} = 0`)
    .onConflictDoNothing({ target: items.phraseHash });
});

async function tryInsertItem(
  executor: Executor,
  row: NewItemRow,
  attempt: PhraseAttempt,
): Promise<boolean> {
  const { rowCount } = await getInsertQuery(executor).execute({ ...row, ...attempt });
  return rowCount === 1;
}

/** Returns false when a live item has the phrase, or the client is in a cooldown. */
export async function insertItem(
  executor: Executor,
  row: NewItemRow,
  attempt: PhraseAttempt,
): Promise<boolean> {
  if (await tryInsertItem(executor, row, attempt)) return true;
  // An expired or removed item keeps its phrase until cleanup or until somebody needs it.
  await executor
    .update(items)
    .set({ phraseHash: null })
    .where(and(eq(items.phraseHash, row.phraseHash), not(isItemLive(attempt.now))));
  return tryInsertItem(executor, row, attempt);
}
