import { eq } from 'drizzle-orm';

import type { AuthenticatedUser } from '../core/authenticatedUser.js';
import type { AppContext } from '../core/context.js';
import { AppError } from '../core/errors.js';
import type { Executor } from '../db/database.js';
import { runTransaction } from '../db/transaction.js';
import { items } from '../models/items.js';
import type { ExtendBoardRequest, Item, ReplaceSegmentsRequest } from '../schemas/items.js';
import type { SegmentInput } from '../schemas/segments.js';
import { attachMedia, detachOtherMedia, lockAttachments } from './attachments.js';
import { createItemNotFoundError, lockOwnedItem, type ItemSummary } from './itemAccess.js';
import { findItemRecord } from './itemRecords.js';
import { readItem } from './items.js';
import { calculateExtendedExpiry } from './lifetime.js';
import { buildSegments, fetchYoutubeTitles, listMediaIds, type YoutubeTitles } from './segments.js';

interface BoardTarget {
  itemId: string;
  user: AuthenticatedUser;
}

type BoardChanges = Partial<typeof items.$inferInsert>;

/** Locks the caller's live Board, applies what `getChanges` returns, and returns the result. */
function updateBoard(
  context: AppContext,
  { itemId, user }: BoardTarget,
  getChanges: (board: ItemSummary, transaction: Executor) => BoardChanges | Promise<BoardChanges>,
): Promise<Item> {
  return runTransaction(context.db, async (transaction) => {
    const board = await lockOwnedItem(context, itemId, user.id, transaction);
    if (board.kind !== 'board')
      throw new AppError('post_immutable', 'a Post cannot be edited or extended');
    await transaction
      .update(items)
      .set(await getChanges(board, transaction))
      .where(eq(items.id, itemId));
    return readItem(context, board, { user, itemToken: undefined }, transaction);
  });
}

async function fetchBoardYoutubeTitles(
  context: AppContext,
  { itemId, user }: BoardTarget,
  inputs: SegmentInput[],
): Promise<YoutubeTitles> {
  if (!inputs.some((input) => input.type === 'youtube')) return new Map();
  const board = await findItemRecord(context.db, {
    itemId,
    userId: user.id,
    now: context.clock.now(),
  });
  if (board?.author.id !== user.id) throw createItemNotFoundError();
  return fetchYoutubeTitles(context.youtubeClient, inputs, board.segments);
}

export async function replaceSegments(
  context: AppContext,
  target: BoardTarget,
  { expectedVersion, segments }: ReplaceSegmentsRequest,
): Promise<Item> {
  const youtubeTitles = await fetchBoardYoutubeTitles(context, target, segments);
  const attachments = {
    itemId: target.itemId,
    ownerId: target.user.id,
    mediaIds: listMediaIds(segments),
  };

  return updateBoard(context, target, async ({ version }, transaction) => {
    if (version !== expectedVersion) {
      throw new AppError(
        'version_conflict',
        `body.expectedVersion: is ${expectedVersion}, but the version is ${version}`,
      );
    }
    const now = context.clock.now();
    const mediaRows = await lockAttachments(transaction, attachments);
    await attachMedia(transaction, attachments, now);
    await detachOtherMedia(transaction, attachments, now);
    return {
      segments: buildSegments(segments, { mediaRows, youtubeTitles }),
      version: version + 1,
      updatedAt: now,
    };
  });
}

export function extendBoard(
  context: AppContext,
  target: BoardTarget,
  { hours, expectedExpiresAt }: ExtendBoardRequest,
): Promise<Item> {
  return updateBoard(context, target, (board) => {
    if (board.expiresAt.getTime() !== expectedExpiresAt.getTime()) {
      throw new AppError(
        'expiry_conflict',
        `body.expectedExpiresAt: differs from expiresAt, ${board.expiresAt.toISOString()}`,
      );
    }
    return { expiresAt: calculateExtendedExpiry(board, hours) };
  });
}
