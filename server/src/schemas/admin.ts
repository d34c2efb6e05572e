import { z } from 'zod';

import { LIMITS } from '../core/limits.js';
import { commentSchema } from './comments.js';
import {
  authorSchema,
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  itemKindSchema,
  pageQuerySchema,
  timestampSchema,
  uuidSchema,
} from './common.js';
import { defineContract } from './contract.js';
import { itemSchema } from './items.js';
import { listingSchema } from './listings.js';
import { reportReasonSchema } from './reports.js';

const pendingListingSchema = z
  .object({ item: itemSchema, listing: listingSchema, requestedAt: timestampSchema })
  .meta({ id: 'PendingListing' });
export type PendingListing = z.infer<typeof pendingListingSchema>;

const reportSchema = z
  .object({
    id: uuidSchema,
    reason: reportReasonSchema,
    text: z.string().nullable(),
    commentId: uuidSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof reportSchema>;

const reportGroupSchema = z
  .object({
    itemId: uuidSchema,
    kind: itemKindSchema,
    title: z.string(),
    author: authorSchema,
    expiresAt: timestampSchema,
    reportCount: z.int(),
    reasonCounts: z.object({ spam: z.int(), abuse: z.int(), illegal: z.int(), other: z.int() }),
    lastReportedAt: timestampSchema,
    recentReports: z.array(reportSchema),
    reportedComments: z.array(commentSchema),
  })
  .meta({ id: 'ReportGroup' });
export type ReportGroup = z.infer<typeof reportGroupSchema>;

const reviewListingRequestSchema = z
  .object({
    state: z.enum(['approved', 'rejected']),
    note: createTextSchema({ minLength: 0, maxLength: LIMITS.reviewNoteMaxLength }).optional(),
  })
  .meta({ id: 'ReviewListingRequest' });
export type ReviewListingRequest = z.infer<typeof reviewListingRequestSchema>;

export const adminContracts = {
  listPendingListings: defineContract({
    summary: 'List the Posts that await review, oldest first',
    method: 'get',
    path: '/admin/listings',
    auth: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(pendingListingSchema, 'PendingListingPage'),
  }),
  reviewListing: defineContract({
    summary: 'Approve or reject a pending listing',
    method: 'post',
    path: '/admin/listings/:itemId/review',
    auth: 'admin',
    params: z.object({ itemId: uuidSchema }),
    body: reviewListingRequestSchema,
    response: listingSchema,
    errors: ['already_reviewed'],
  }),
  listReportGroups: defineContract({
    summary: 'List open reports grouped by item, longest waiting first',
    method: 'get',
    path: '/admin/reports',
    auth: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(reportGroupSchema, 'ReportGroupPage'),
  }),
  dismissReports: defineContract({
    summary: 'Close the open reports of an item',
    method: 'post',
    path: '/admin/items/:id/dismiss-reports',
    auth: 'admin',
    params: idParamsSchema,
    errors: ['already_reviewed'],
  }),
  removeItem: defineContract({
    summary: 'Remove a listed or reported item',
    method: 'post',
    path: '/admin/items/:id/remove',
    auth: 'admin',
    params: idParamsSchema,
    errors: ['already_reviewed'],
  }),
  suspendUser: defineContract({
    summary: 'Suspend a user, end their sessions and remove their live items and comments',
    method: 'post',
    path: '/admin/users/:id/suspend',
    auth: 'admin',
    params: idParamsSchema,
  }),
};
