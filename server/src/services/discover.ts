import { and, eq, sql } from 'drizzle-orm';

import type { AppContext } from '../core/context.js';
import { items } from '../models/items.js';
import { listings } from '../models/listings.js';
import { authorColumns, users } from '../models/users.js';
import type { Page } from '../schemas/common.js';
import type { DiscoverQuery, ListedPost } from '../schemas/discover.js';
import { hasUserVoted, isItemLive } from './itemRecords.js';
import { buildKeysetClauses, buildPage } from './pagination.js';

export async function listListedPosts(
  context: AppContext,
  { category, lang, cursor }: DiscoverQuery,
  userId: string | null,
): Promise<Page<ListedPost>> {
  const { where, orderBy, limit } = buildKeysetClauses(
    { timeColumn: listings.reviewedAt, idColumn: listings.itemId, direction: 'desc' },
    cursor,
  );
  const rows = await context.db
    .select({
      id: items.id,
      title: items.title,
      category: listings.category,
      language: listings.language,
      author: authorColumns,
      // Never null for an approved listing.
      listedAt: sql`${listings.reviewedAt}`.mapWith(listings.requestedAt),
      expiresAt: items.expiresAt,
      excerpt: listings.excerpt,
      cover: listings.cover,
      voteCount: items.voteCount,
      commentCount: items.commentCount,
      hasVoted: hasUserVoted(userId),
    })
    .from(listings)
    .innerJoin(items, eq(items.id, listings.itemId))
    .innerJoin(users, eq(users.id, items.ownerId))
    .where(
      and(
        eq(listings.state, 'approved'),
        lang && eq(listings.language, lang),
        category && eq(listings.category, category),
        isItemLive(context.clock.now()),
        where,
      ),
    )
    .orderBy(...orderBy)
    .limit(limit);

  return buildPage(
    rows,
    ({ id, listedAt }) => ({ id, time: listedAt }),
    ({ listedAt, expiresAt, ...post }) => ({
      ...post,
      listedAt: listedAt.toISOString(),
      expiresAt: expiresAt.toISOString(),
    }),
  );
}
