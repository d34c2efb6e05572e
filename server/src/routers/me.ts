import type { Route } from '../middleware/route.js';

export const meRoutes: Route[] = [];
