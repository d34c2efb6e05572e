import { z } from 'zod';

import { ITEM_STATUSES } from '../core/enums.js';
import { LIMITS } from '../core/limits.js';
import {
  authorSchema,
  createPageSchema,
  createTextSchema,
  deviceIdHeader,
  idempotencyKeyHeader,
  idParamsSchema,
  itemKindSchema,
  itemTokenHeadersSchema,
  pageQuerySchema,
  timestampInputSchema,
  timestampSchema,
  uuidSchema,
} from './common.js';
import { defineContract } from './contract.js';
import { listingRequestSchema, listingSchema } from './listings.js';
import { segmentInputsSchema, segmentSchema } from './segments.js';

// The phrase rules apply after normalization; this bound only limits the work of normalizing.
const phraseSchema = createTextSchema({ maxLength: 4 * LIMITS.phraseAbsoluteMaxLength });

const itemSummaryShape = {
  id: uuidSchema,
  kind: itemKindSchema,
  title: z.string(),
  createdAt: timestampSchema,
  originalCreatedAt: timestampSchema,
  expiresAt: timestampSchema,
};

export const itemSchema = z
  .object({
    ...itemSummaryShape,
    version: z.int(),
    updatedAt: timestampSchema.meta({ description: 'The last segment edit.' }),
    author: authorSchema,
    segments: z.array(segmentSchema),
    itemToken: z.string().nullable().meta({
      description: 'Null unless the caller gave the phrase or the token, or owns the item.',
    }),
    commentsEnabled: z.boolean(),
    voteCount: z.int(),
    commentCount: z.int(),
    hasVoted: z.boolean(),
    isListed: z.boolean(),
  })
  .meta({ id: 'Item' });
export type Item = z.infer<typeof itemSchema>;

const ownedItemSchema = z
  .object({
    ...itemSummaryShape,
    status: z.enum(ITEM_STATUSES).meta({ id: 'ItemStatus' }),
    phraseHint: z.string(),
    itemToken: z.string(),
    listing: z.union([listingSchema, z.null()]),
  })
  .meta({ id: 'OwnedItem' });
export type OwnedItem = z.infer<typeof ownedItemSchema>;

const publishItemRequestSchema = z
  .object({
    kind: itemKindSchema,
    title: createTextSchema({ maxLength: LIMITS.titleMaxLength }),
    phrase: phraseSchema,
    segments: segmentInputsSchema,
    lifetimeHours: z
      .number()
      .optional()
      .meta({ description: 'Exactly one of lifetimeHours and expiresAt is required.' }),
    expiresAt: timestampInputSchema.optional(),
    commentsEnabled: z.boolean().optional().meta({ description: 'Defaults to true.' }),
    listing: listingRequestSchema.optional(),
  })
  .meta({ id: 'PublishItemRequest' });
export type PublishItemRequest = z.infer<typeof publishItemRequestSchema>;

const replaceSegmentsRequestSchema = z
  .object({ expectedVersion: z.int32(), segments: segmentInputsSchema })
  .meta({ id: 'ReplaceSegmentsRequest' });
export type ReplaceSegmentsRequest = z.infer<typeof replaceSegmentsRequestSchema>;

const extendBoardRequestSchema = z
  .object({
    hours: z.literal(LIMITS.extensionHours).meta({ enum: [...LIMITS.extensionHours] }),
    expectedExpiresAt: timestampInputSchema,
  })
  .meta({ id: 'ExtendBoardRequest' });
export type ExtendBoardRequest = z.infer<typeof extendBoardRequestSchema>;

const itemChangesQuerySchema = z.object({
  version: z.coerce.number().int().min(1),
  expiresAt: timestampInputSchema,
});
export type ItemChangesQuery = z.infer<typeof itemChangesQuerySchema>;

export const itemContracts = {
  lookUpItem: defineContract({
    summary: 'Open an item by its key-phrase',
    method: 'post',
    path: '/lookup',
    auth: 'optional',
    headers: z.object(deviceIdHeader),
    body: z.object({ phrase: phraseSchema }).meta({ id: 'LookupRequest' }),
    response: itemSchema,
    errors: ['not_found', 'rate_limited'],
  }),
  publishItem: defineContract({
    summary: 'Publish a Post or a Board; a repeated Idempotency-Key returns the same item',
    method: 'post',
    path: '/items',
    auth: 'verified',
    headers: z.object({ ...deviceIdHeader, ...idempotencyKeyHeader }),
    body: publishItemRequestSchema,
    bodyMaxBytes: LIMITS.segmentsBodyMaxBytes,
    status: 201,
    response: itemSchema,
    errors: [
      'invalid_phrase',
      'invalid_expiry',
      'phrase_taken',
      'board_not_listable',
      'media_unavailable',
      'rate_limited',
    ],
  }),
  getItem: defineContract({
    summary: 'Read an item with its token, as its owner, or while it is listed',
    method: 'get',
    path: '/items/:id',
    auth: 'optional',
    params: idParamsSchema,
    headers: itemTokenHeadersSchema,
    response: itemSchema,
  }),
  waitForItemChange: defineContract({
    summary:
      'Long poll: 200 once version or expiresAt differs, 404 once the item is gone, else 204',
    method: 'get',
    path: '/items/:id/changes',
    auth: 'optional',
    params: idParamsSchema,
    query: itemChangesQuerySchema,
    headers: itemTokenHeadersSchema,
    response: itemSchema.optional(),
  }),
  replaceSegments: defineContract({
    summary: 'Replace the segment list of a Board',
    method: 'patch',
    path: '/items/:id/segments',
    auth: 'user',
    params: idParamsSchema,
    body: replaceSegmentsRequestSchema,
    bodyMaxBytes: LIMITS.segmentsBodyMaxBytes,
    response: itemSchema,
    errors: ['post_immutable', 'version_conflict', 'media_unavailable'],
  }),
  extendBoard: defineContract({
    summary: 'Extend a Board, up to its maximum lifetime',
    method: 'post',
    path: '/items/:id/extend',
    auth: 'user',
    params: idParamsSchema,
    body: extendBoardRequestSchema,
    response: itemSchema,
    errors: ['post_immutable', 'expiry_conflict', 'extension_limit_reached'],
  }),
  deleteItem: defineContract({
    summary: 'Delete an item',
    method: 'delete',
    path: '/items/:id',
    auth: 'user',
    params: idParamsSchema,
  }),
  listOwnedItems: defineContract({
    summary: 'List the unexpired items of the signed-in user, newest first',
    method: 'get',
    path: '/me/items',
    auth: 'user',
    query: pageQuerySchema,
    response: createPageSchema(ownedItemSchema, 'OwnedItemPage'),
  }),
};
