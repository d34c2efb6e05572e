import type { Route } from '../middleware/route.js';

export const reportRoutes: Route[] = [];
