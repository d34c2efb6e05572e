import { z } from 'zod';

import { LIMITS } from '../core/limits.js';
import {
  authorSchema,
  createPageSchema,
  createTextSchema,
  idempotencyKeyHeader,
  idParamsSchema,
  itemTokenHeader,
  itemTokenHeadersSchema,
  pageQuerySchema,
  timestampSchema,
  uuidSchema,
} from './common.js';
import { defineContract } from './contract.js';

export const commentSchema = z
  .object({ id: uuidSchema, text: z.string(), author: authorSchema, createdAt: timestampSchema })
  .meta({ id: 'Comment' });
export type Comment = z.infer<typeof commentSchema>;

export const commentContracts = {
  listComments: defineContract({
    summary: 'List the comments of an item, newest first',
    method: 'get',
    path: '/items/:id/comments',
    auth: 'optional',
    params: idParamsSchema,
    query: pageQuerySchema,
    headers: itemTokenHeadersSchema,
    response: createPageSchema(commentSchema, 'CommentPage'),
  }),
  createComment: defineContract({
    summary: 'Comment on an item',
    method: 'post',
    path: '/items/:id/comments',
    auth: 'verified',
    params: idParamsSchema,
    headers: z.object({ ...itemTokenHeader, ...idempotencyKeyHeader }),
    body: z
      .object({ text: createTextSchema({ maxLength: LIMITS.commentMaxLength }) })
      .meta({ id: 'CreateCommentRequest' }),
    status: 201,
    response: commentSchema,
    errors: ['comments_disabled', 'rate_limited'],
  }),
  deleteComment: defineContract({
    summary: 'Delete a comment as its author, the owner of the item or an admin',
    method: 'delete',
    path: '/comments/:id',
    auth: 'user',
    params: idParamsSchema,
  }),
};
