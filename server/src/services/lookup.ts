import { eq, sql } from 'drizzle-orm';

import type { AuthenticatedUser } from '../core/authenticatedUser.js';
import type { AppContext } from '../core/context.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { items } from '../models/items.js';
import { users } from '../models/users.js';
import type { Item } from '../schemas/items.js';
import { createItemNotFoundError } from './itemAccess.js';
import {
  hasUserVoted,
  isItemLive,
  itemRecordColumns,
  toItem,
  type ItemRecord,
} from './itemRecords.js';
import {
  admitPhraseAttempt,
  assertNoCooldown,
  describePhraseAttempt,
  type PhraseClient,
} from './phraseLimit.js';
import { hashPhrase, normalizePhrase } from './phrases.js';

interface LookupInput {
  phrase: string;
  user: AuthenticatedUser | null;
  client: PhraseClient;
}

const isPhraseMatch = sql`${items.phraseHash} = ${sql.placeholder('phraseHash')} and ${isItemLive(sql.placeholder('now'))}`;

// During a cooldown the content is not read, so its size cannot show in the response time.
const getLookupQuery = definePreparedQuery('look_up_item', (executor) =>
  executor
    .select({
      ...itemRecordColumns,
      hasVoted: hasUserVoted(sql.placeholder('userId')),
      retryAfterSec: sql<number>`retry_after_sec`,
    })
    .from(
      sql`${admitPhraseAttempt(sql`not exists (select from ${items} where ${isPhraseMatch})`)} as retry_after_sec`,
    )
    .leftJoin(items, sql`retry_after_sec = 0 and ${isPhraseMatch}`)
    .leftJoin(users, eq(users.id, items.ownerId)),
);

/** The outer joins yield all of an item's columns or none. */
function isItemRecord(row: { id: string | null } | undefined): row is ItemRecord {
  return typeof row?.id === 'string';
}

export async function lookUpItem(
  context: AppContext,
  { phrase, user, client }: LookupInput,
): Promise<Item> {
  const [row] = await getLookupQuery(context.db).execute({
    ...describePhraseAttempt(client, context.clock.now()),
    phraseHash: hashPhrase(context.config.phraseKey, normalizePhrase(phrase)),
    userId: user?.id ?? null,
  });
  assertNoCooldown(row?.retryAfterSec);
  if (!isItemRecord(row)) throw createItemNotFoundError();
  return toItem(row, { includesToken: true });
}
