import { writeFile } from 'node:fs/promises';

import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';

import type { AppContext } from '../../src/core/context.js';
import { comments } from '../../src/models/comments.js';
import { listings } from '../../src/models/listings.js';
import { reports } from '../../src/models/reports.js';
import { votes } from '../../src/models/votes.js';
import type { SegmentInput } from '../../src/schemas/segments.js';
import { uploadAttachment } from '../../src/services/attachmentUploads.js';
import { buildListingCard } from '../../src/services/listingCards.js';
import { publishItem } from '../../src/services/publishing.js';
import { renderIllustration } from './illustrations/renderIllustration.js';
import { renderPdf } from './renderPdf.js';
import { renderVideo } from './renderVideo.js';
import type { SeedItem, SeedSegment } from './seedItem.js';
import type { SeedUsers } from './seedUsers.js';

const VIDEO_FRAME_COUNT = 60;
const REACTION_INTERVAL_MINUTES = 11;

interface PublishedItem {
  itemId: string;
  publishedAt: Date;
}

async function createSegmentInput(
  context: AppContext,
  ownerId: string,
  segment: SeedSegment,
): Promise<SegmentInput> {
  async function uploadFile(name: string, content: Buffer): Promise<string> {
    const receiveFile = (filePath: string): Promise<string> =>
      writeFile(filePath, content).then(() => name);
    return (
      await uploadAttachment(context, ownerId, { declaredBytes: content.length, receiveFile })
    ).id;
  }

  switch (segment.type) {
    case 'photo':
      return {
        type: 'photo',
        mediaId: await uploadFile('photo.jpg', await renderIllustration(segment.illustration)),
      };
    case 'video': {
      const video = await renderVideo(
        await renderIllustration(segment.illustration),
        VIDEO_FRAME_COUNT,
      );
      return { type: 'video', mediaId: await uploadFile('video.webm', video) };
    }
    case 'pdf':
      return {
        type: 'pdf',
        mediaId: await uploadFile(segment.name, renderPdf(segment.heading, segment.lines)),
      };
    default:
      return segment;
  }
}

async function insertListing(
  { db }: AppContext,
  users: SeedUsers,
  { owner, listing }: SeedItem,
  { itemId, publishedAt }: PublishedItem,
): Promise<void> {
  if (!listing) return;
  const review =
    listing.state === 'pending'
      ? {}
      : { reviewerId: users.admin.id, reviewedAt: addMinutes(publishedAt, 5) };
  await db.insert(listings).values({
    ...listing,
    ...review,
    ...(await buildListingCard(db, itemId)),
    itemId,
    language: users[owner].language,
    requestedAt: publishedAt,
  });
}

async function insertReactions(
  { db }: AppContext,
  users: SeedUsers,
  item: SeedItem,
  { itemId, publishedAt }: PublishedItem,
): Promise<void> {
  const getTime = (index: number): Date =>
    addMinutes(publishedAt, (index + 1) * REACTION_INTERVAL_MINUTES);

  for (const voter of item.voters ?? []) {
    await db.insert(votes).values({ itemId, userId: users[voter].id });
  }
  for (const [index, { author, text, reportReason }] of (item.comments ?? []).entries()) {
    const createdAt = getTime(index);
    const [comment] = await db
      .insert(comments)
      .values({ itemId, authorId: users[author].id, text, createdAt })
      .returning();
    if (reportReason) {
      await db.insert(reports).values({
        itemId,
        commentId: comment?.id,
        reporterKey: 'seed',
        reason: reportReason,
        createdAt,
      });
    }
  }
  for (const [index, report] of (item.reports ?? []).entries()) {
    await db
      .insert(reports)
      .values({ ...report, itemId, reporterKey: `seed-${index}`, createdAt: getTime(index) });
  }
}

/** Publishes `item` through the real services, dated `item.ageHours` ago. */
export async function publishSeedItem(
  context: AppContext,
  users: SeedUsers,
  item: SeedItem,
): Promise<void> {
  const { kind = 'post', title, phrase, lifetimeHours } = item;
  const user = users[item.owner];
  const publishedAt = subHours(context.clock.now(), item.ageHours);
  const segments = await Promise.all(
    item.segments.map((segment) => createSegmentInput(context, user.id, segment)),
  );

  const { id: itemId } = await publishItem(
    { ...context, clock: { now: () => publishedAt } },
    {
      user,
      request: { kind, title, phrase, lifetimeHours, segments },
      client: { network: 'seed', deviceId: undefined },
    },
  );
  await insertListing(context, users, item, { itemId, publishedAt });
  await insertReactions(context, users, item, { itemId, publishedAt });
}
