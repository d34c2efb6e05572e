import { eq } from 'drizzle-orm';

import { truncateCodePoints } from '../core/text.js';
import type { Executor } from '../db/database.js';
import { items } from '../models/items.js';
import type { ListingRow } from '../models/listings.js';
import type { Segment } from '../schemas/segments.js';

const EXCERPT_MAX_LENGTH = 200;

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

function buildExcerpt(segment: Segment | undefined): string | null {
  const text = segment && getSegmentText(segment)?.replace(/\s+/g, ' ').trim();
  if (!text) return null;
  const excerpt = truncateCodePoints(text, EXCERPT_MAX_LENGTH);
  return excerpt === text ? text : `${excerpt.trimEnd()}…`;
}

/** A Post never changes, so its card is stored with the listing and Discover reads no segments. */
export async function buildListingCard(
  executor: Executor,
  itemId: string,
): Promise<Pick<ListingRow, 'excerpt' | 'cover'>> {
  const [item] = await executor
    .select({ segments: items.segments })
    .from(items)
    .where(eq(items.id, itemId));
  const segments = item?.segments ?? [];
  const excerptSegment =
    segments.find(({ type }) => type === 'text') ??
    segments.find(({ type }) => type !== 'photo' && type !== 'video');
  const photos = segments.flatMap((segment) => (segment.type === 'photo' ? segment.media : []));
  return { excerpt: buildExcerpt(excerptSegment), cover: photos[0] ?? null };
}
