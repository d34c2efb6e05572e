import type { Route } from '../middleware/route.js';

export const discoverRoutes: Route[] = [];
