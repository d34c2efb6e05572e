import { z } from 'zod';

import { idParamsSchema, itemTokenHeadersSchema } from './common.js';
import { defineContract } from './contract.js';

const voteStateSchema = z
  .object({ voteCount: z.int(), hasVoted: z.boolean() })
  .meta({ id: 'VoteState' });
export type VoteState = z.infer<typeof voteStateSchema>;

const voteRoute = {
  path: '/items/:id/vote',
  auth: 'verified',
  params: idParamsSchema,
  headers: itemTokenHeadersSchema,
  response: voteStateSchema,
} as const;

export const voteContracts = {
  addVote: defineContract({ ...voteRoute, summary: 'Upvote an item', method: 'put' }),
  deleteVote: defineContract({ ...voteRoute, summary: 'Withdraw an upvote', method: 'delete' }),
};
