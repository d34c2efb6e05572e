import type { Route } from '../middleware/route.js';

export const itemRoutes: Route[] = [];
