import type { Route } from '../middleware/route.js';

export const listingRoutes: Route[] = [];
