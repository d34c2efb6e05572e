import { bindRoute, type Route } from '../middleware/route.js';
import { discoverContracts } from '../schemas/discover.js';
import { listListedPosts } from '../services/discover.js';

export const discoverRoutes: Route[] = [
  bindRoute(discoverContracts.listListedPosts, (context, { query, user }) =>
    listListedPosts(context, query, user?.id ?? null),
  ),
];
