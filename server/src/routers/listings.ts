import { bindRoute, type Route } from '../middleware/route.js';
import { listingContracts } from '../schemas/listings.js';
import { requestListing, withdrawListing } from '../services/listings.js';

export const listingRoutes: Route[] = [
  bindRoute(listingContracts.requestListing, (context, { params, user, body }) =>
    requestListing(context, params.id, user.id, body),
  ),
  bindRoute(listingContracts.withdrawListing, (context, { params, user }) =>
    withdrawListing(context, params.id, user.id),
  ),
];
