import { z } from 'zod';

import {
  authorSchema,
  categorySchema,
  createPageSchema,
  languageSchema,
  pageQuerySchema,
  timestampSchema,
  uuidSchema,
} from './common.js';
import { defineContract } from './contract.js';
import { mediaSchema } from './media.js';

const listedPostSchema = z
  .object({
    id: uuidSchema,
    title: z.string(),
    category: categorySchema,
    language: languageSchema,
    author: authorSchema,
    listedAt: timestampSchema,
    expiresAt: timestampSchema,
    excerpt: z.string().nullable(),
    cover: z.union([mediaSchema, z.null()]),
    voteCount: z.int(),
    commentCount: z.int(),
    hasVoted: z.boolean(),
  })
  .meta({ id: 'ListedPost' });
export type ListedPost = z.infer<typeof listedPostSchema>;

// `?category=` is how a form or a URL template spells "All".
function omitEmpty(value: unknown): unknown {
  return value === '' ? undefined : value;
}

const discoverQuerySchema = pageQuerySchema.extend({
  category: z.preprocess(omitEmpty, categorySchema.optional()),
  lang: z.preprocess(omitEmpty, languageSchema.optional()),
});
export type DiscoverQuery = z.infer<typeof discoverQuerySchema>;

export const discoverContracts = {
  listListedPosts: defineContract({
    summary: 'List approved live Posts, newest first',
    method: 'get',
    path: '/discover',
    auth: 'optional',
    query: discoverQuerySchema,
    response: createPageSchema(listedPostSchema, 'ListedPostPage'),
  }),
};
