import type { Route } from '../middleware/route.js';

export const mediaRoutes: Route[] = [];
