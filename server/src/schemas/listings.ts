import { z } from 'zod';

import { LISTING_STATES } from '../core/enums.js';
import { categorySchema, idParamsSchema, languageSchema } from './common.js';
import { defineContract } from './contract.js';

export const listingRequestSchema = z
  .object({ category: categorySchema, language: languageSchema })
  .meta({ id: 'ListingRequest' });
export type ListingRequest = z.infer<typeof listingRequestSchema>;

export const listingSchema = z
  .object({
    state: z.enum(LISTING_STATES).meta({ id: 'ListingState' }),
    category: categorySchema,
    language: languageSchema,
    note: z.string().nullable(),
  })
  .meta({ id: 'Listing' });
export type Listing = z.infer<typeof listingSchema>;

export const listingContracts = {
  requestListing: defineContract({
    summary: 'Submit a Post for Discover',
    method: 'post',
    path: '/items/:id/listing',
    auth: 'verified',
    params: idParamsSchema,
    body: listingRequestSchema,
    status: 201,
    response: listingSchema,
    errors: ['board_not_listable', 'listing_exists'],
  }),
  withdrawListing: defineContract({
    summary: 'Withdraw a Post from Discover or from the review queue',
    method: 'delete',
    path: '/items/:id/listing',
    auth: 'user',
    params: idParamsSchema,
  }),
};
