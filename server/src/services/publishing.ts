import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import type { AuthenticatedUser } from '../core/authenticatedUser.js';
import type { AppContext } from '../core/context.js';
import { AppError } from '../core/errors.js';
import { generateRandomToken } from '../core/randomToken.js';
import type { Executor } from '../db/database.js';
import { runTransaction } from '../db/transaction.js';
import { items } from '../models/items.js';
import { listings } from '../models/listings.js';
import type { Item, PublishItemRequest } from '../schemas/items.js';
import { attachMedia, lockAttachments } from './attachments.js';
import { insertItem, type InsertAttempt, type NewItemRow } from './itemInsertion.js';
import { findItemRecord, toItem } from './itemRecords.js';
import { calculateInitialExpiry } from './lifetime.js';
import { countPhraseFailure, describePhraseAttempt, type PhraseClient } from './phraseLimit.js';
import { getPhraseHint, hashPhrase, normalizePhrase, validatePhrase } from './phrases.js';
import { assertBelowPublishLimit, describePublishAttempt } from './publishLimit.js';
import { buildSegments, fetchYoutubeTitles, listMediaIds } from './segments.js';
import { lockActiveUser } from './users.js';

interface PublishInput {
  user: Pick<AuthenticatedUser, 'id' | 'displayName' | 'avatarUrl'>;
  request: PublishItemRequest;
  client: PhraseClient;
  idempotencyKey?: string;
}

interface Publication extends PublishInput {
  phraseHash: Buffer;
  phraseHint: string;
  attempt: InsertAttempt;
}

function buildRowWithoutSegments(publication: Publication): Omit<NewItemRow, 'segments'> {
  const { user, request, idempotencyKey, phraseHash, phraseHint } = publication;
  const { now } = publication.attempt;
  return {
    id: randomUUID(),
    ownerId: user.id,
    kind: request.kind,
    status: 'live',
    title: request.title,
    phraseHash,
    phraseHint,
    itemToken: generateRandomToken(),
    idempotencyKey: idempotencyKey ?? null,
    version: 1,
    commentsEnabled: request.commentsEnabled ?? true,
    voteCount: 0,
    commentCount: 0,
    createdAt: now,
    originalCreatedAt: now,
    updatedAt: now,
    expiresAt: calculateInitialExpiry(request, now),
  };
}

async function createItem(context: AppContext, publication: Publication): Promise<Item> {
  const { user, request, attempt } = publication;
  const columns = buildRowWithoutSegments(publication);
  const attachments = {
    itemId: columns.id,
    ownerId: user.id,
    mediaIds: listMediaIds(request.segments),
  };
  const youtubeTitles = await fetchYoutubeTitles(context.youtubeClient, request.segments);

  async function writeRows(executor: Executor): Promise<NewItemRow> {
    // Account deletion locks the user before their media, so the same order avoids a deadlock.
    if (attachments.mediaIds.length > 0) await lockActiveUser(executor, user.id);
    const mediaRows = await lockAttachments(executor, attachments);
    const row = {
      ...columns,
      segments: buildSegments(request.segments, { mediaRows, youtubeTitles }),
    };
    if (!(await insertItem(executor, row, attempt))) {
      throw new AppError('phrase_taken', 'body.phrase: a live item already has this phrase');
    }
    await attachMedia(executor, attachments, attempt.now);
    if (request.listing) {
      await executor
        .insert(listings)
        .values({ ...request.listing, itemId: row.id, requestedAt: attempt.now });
    }
    return row;
  }

  const isSingleRow = attachments.mediaIds.length === 0 && !request.listing;
  const row = await (isSingleRow ? writeRows(context.db) : runTransaction(context.db, writeRows));
  const author = { id: user.id, displayName: user.displayName, avatarUrl: user.avatarUrl };
  return toItem({ ...row, author, hasVoted: false, isListed: false }, { includesToken: true });
}

/** Matches the phrase too: a key reused with a new phrase must not return an item that it cannot open. */
async function findReplayedItem(
  { db }: AppContext,
  { user, idempotencyKey, phraseHash, attempt }: Publication,
): Promise<Item | undefined> {
  if (!idempotencyKey) return undefined;
  const [row] = await db
    .select({ id: items.id })
    .from(items)
    .where(
      and(
        eq(items.phraseHash, phraseHash),
        eq(items.ownerId, user.id),
        eq(items.idempotencyKey, idempotencyKey),
      ),
    );
  const record =
    row && (await findItemRecord(db, { itemId: row.id, userId: user.id, now: attempt.now }));
  return record && toItem(record, { includesToken: true });
}

/** A refused insert looks the same for every cause. Throws for each cause but a taken phrase. */
async function checkPhraseClash(executor: Executor, attempt: InsertAttempt): Promise<void> {
  await lockActiveUser(executor, attempt.ownerId);
  await assertBelowPublishLimit(executor, attempt);
  await countPhraseFailure(executor, attempt);
}

export async function publishItem(context: AppContext, input: PublishInput): Promise<Item> {
  const phrase = normalizePhrase(input.request.phrase);
  validatePhrase(phrase);
  if (input.request.kind === 'board' && input.request.listing) {
    throw new AppError('board_not_listable', 'body.listing: only a Post can be listed');
  }
  const now = context.clock.now();
  const publication = {
    ...input,
    phraseHash: hashPhrase(context.config.phraseKey, phrase),
    phraseHint: getPhraseHint(phrase),
    attempt: {
      ...describePhraseAttempt(input.client, now),
      ...describePublishAttempt(context.config, input.user.id, now),
    },
  };

  try {
    return await createItem(context, publication);
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    // A retry is always refused: its phrase is taken, its media attached, or its expiry too near.
    const replayedItem = await findReplayedItem(context, publication);
    if (replayedItem) return replayedItem;
    if (error.code === 'phrase_taken') await checkPhraseClash(context.db, publication.attempt);
    throw error;
  }
}
