import { and, eq, getTableColumns, not, sql } from 'drizzle-orm';

import type { Executor } from '../db/database.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { items, type ItemRow } from '../models/items.js';
import { isItemLive } from './itemRecords.js';
import { admitPhraseAttempt, type PhraseAttempt } from './phraseLimit.js';
import { admitPublish, countPublish, type PublishAttempt } from './publishLimit.js';

export type NewItemRow = ItemRow & { phraseHash: Buffer };
export type InsertAttempt = PhraseAttempt & PublishAttempt;

// CASE fixes the order in which the two functions take their locks.
const isAdmitted = sql`case when ${admitPublish} then ${admitPhraseAttempt(sql`false`)} = 0 end`;

// A cooldown refuses a free phrase too, or a refusal would reveal that a phrase is taken.
const getInsertQuery = definePreparedQuery('insert_item', (executor) => {
  const values = Object.entries(getTableColumns(items)).map(([name, column]) =>
    sql.param(sql.placeholder(name), column),
  );
  return executor
    .insert(items)
    .select(sql`select ${sql.join(values, sql`, `)} where ${isAdmitted}`)
    .onConflictDoNothing({ target: items.phraseHash })
    .returning({ counted: countPublish });
});

async function tryInsertItem(
  executor: Executor,
  row: NewItemRow,
  attempt: InsertAttempt,
): Promise<boolean> {
  const insertedRows = await getInsertQuery(executor).execute({ ...row, ...attempt });
  return insertedRows.length === 1;
}

/** Returns false when a live item has the phrase, a limit is reached, or the account has ended. */
export async function insertItem(
  executor: Executor,
  row: NewItemRow,
  attempt: InsertAttempt,
): Promise<boolean> {
  if (await tryInsertItem(executor, row, attempt)) return true;
  // An expired or removed item keeps its phrase until cleanup or until somebody needs it.
  await executor
    .update(items)
    .set({ phraseHash: null })
    .where(and(eq(items.phraseHash, row.phraseHash), not(isItemLive(attempt.now))));
  return tryInsertItem(executor, row, attempt);
}
