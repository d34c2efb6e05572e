import { bindRoute, type Route } from '../middleware/route.js';
import { adminContracts } from '../schemas/admin.js';
import { listPendingListings } from '../services/listingQueue.js';
import { dismissReports, removeItem, reviewListing, suspendUser } from '../services/moderation.js';
import { listReportGroups } from '../services/reportQueue.js';

export const adminRoutes: Route[] = [
  bindRoute(adminContracts.listPendingListings, (context, { user, query }) =>
    listPendingListings(context, user.id, query.cursor),
  ),
  bindRoute(adminContracts.reviewListing, (context, { params, user, body }) =>
    reviewListing(context, params.itemId, user.id, body),
  ),
  bindRoute(adminContracts.listReportGroups, (context, { query }) =>
    listReportGroups(context, query.cursor),
  ),
  bindRoute(adminContracts.dismissReports, (context, { params }) =>
    dismissReports(context, params.id),
  ),
  bindRoute(adminContracts.removeItem, (context, { params }) => removeItem(context, params.id)),
  bindRoute(adminContracts.suspendUser, (context, { params }) => suspendUser(context, params.id)),
];
