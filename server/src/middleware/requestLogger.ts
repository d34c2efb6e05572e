import { randomUUID } from 'node:crypto';

import type { RequestHandler } from 'express';

import type { Logger } from '../core/logger.js';

export const REQUEST_ID_HEADER = 'X-Request-Id';

/** Logs the route's pattern and never the URL: a media path is a credential. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    const requestId = randomUUID();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on('close', () => {
      const entry = {
        requestId,
        method: request.method,
        route: (request.route as { path: string } | undefined)?.path,
        status: response.headersSent ? response.statusCode : undefined,
        durationMs: Math.round(performance.now() - startedAt),
      };
      logger.info(entry, response.writableFinished ? 'Request completed' : 'Request aborted');
    });
    next();
  };
}
