import { and, eq, sql } from 'drizzle-orm';

import type { AppContext } from '../core/context.js';
import { truncateCodePoints } from '../core/text.js';
import { items } from '../models/items.js';
import { listings } from '../models/listings.js';
import { authorColumns, users } from '../models/users.js';
import type { Page } from '../schemas/common.js';
import type { DiscoverQuery, ListedPost } from '../schemas/discover.js';
import type { Media } from '../schemas/media.js';
import type { Segment } from '../schemas/segments.js';
import { hasUserVoted, isItemLive } from './itemRecords.js';
import { buildKeysetClauses, buildPage } from './pagination.js';

const EXCERPT_MAX_LENGTH = 200;

// A card needs two segments of an item that can hold a megabyte, so PostgreSQL picks them.
const cover = sql<Media | null>`(
  select segment -> 'media' from json_array_elements(${items.segments}) segment
  where segment ->> 'type' = 'photo' limit 1)`;
const excerptSegment = sql<Segment | null>`(
  select segment from json_array_elements(${items.segments}) with ordinality list (segment, index)
  where segment ->> 'type' not in ('photo', 'video')
  order by segment ->> 'type' <> 'text', index limit 1)`;

function getSegmentText(segment: Segment): string | null {
  switch (segment.type) {
    case 'text':
      return segment.text;
    case 'table':
      return segment.rows
        .map((cells) => cells.filter((cell) => cell.trim() !== '').join(': '))
        .filter((line) => line !== '')
        .join(' · ');
    case 'youtube':
      return segment.youtubeTitle;
    default:
      return segment.media.pageName;
  }
}

function buildExcerpt(segment: Segment | null): string | null {
  const text = segment && getSegmentText(segment)?.replace(/\s+/g, ' ').trim();
  if (!text) return null;
  const excerpt = truncateCodePoints(text, EXCERPT_MAX_LENGTH);
  return excerpt === text ? text : `${excerpt.trimEnd()}…`;
}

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
      excerptSegment,
      cover,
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
    ({ listedAt, expiresAt, excerptSegment, ...post }) => ({
      ...post,
      listedAt: listedAt.toISOString(),
      expiresAt: expiresAt.toISOString(),
      excerpt: buildExcerpt(excerptSegment),
    }),
  );
}
