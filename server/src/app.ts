import express, { type Express } from 'express';
import helmet, { type HelmetOptions } from 'helmet';

import type { AppContext } from './core/context.js';
import { AppError } from './core/errors.js';
import { createErrorHandler } from './middleware/errorHandler.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import type { Route } from './middleware/route.js';
import { adminRoutes } from './routers/admin.js';
import { authRoutes } from './routers/auth.js';
import { commentRoutes } from './routers/comments.js';
import { discoverRoutes } from './routers/discover.js';
import { healthRoutes } from './routers/health.js';
import { itemRoutes } from './routers/items.js';
import { listingRoutes } from './routers/listings.js';
import { meRoutes } from './routers/me.js';
import { mediaRoutes } from './routers/media.js';
import { reportRoutes } from './routers/reports.js';
import { voteRoutes } from './routers/votes.js';

/** Express tries routes in order, so the most requested come first. */
const ROUTES: Route[] = [
  ...itemRoutes,
  ...mediaRoutes,
  ...discoverRoutes,
  ...commentRoutes,
  ...voteRoutes,
  ...meRoutes,
  ...authRoutes,
  ...listingRoutes,
  ...reportRoutes,
  ...adminRoutes,
  ...healthRoutes,
];

// The server returns no pages, so it omits the headers that only configure a page.
const SECURITY_HEADERS: HelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'self'"], scriptSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  // A media URL is its own credential, so any origin that holds one may display it.
  crossOriginResourcePolicy: false,
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xPoweredBy: false,
  xXssProtection: false,
};

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('trust proxy', context.config.trustProxy);
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(createRequestLogger(context.logger));
  app.use(helmet(SECURITY_HEADERS));
  app.use((_request, response, next) => {
    // No cache may keep an item past its expiry.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  for (const route of ROUTES) {
    app[route.contract.method](route.contract.path, route.createHandler(context));
  }

  app.use(() => {
    throw new AppError('not_found', 'no route matches the method and path');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
