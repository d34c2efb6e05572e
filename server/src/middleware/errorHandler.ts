import type { ErrorRequestHandler } from 'express';

import { AppError } from '../core/errors.js';
import type { Logger } from '../core/logger.js';
import { FOREIGN_KEY_VIOLATION, getDatabaseError, isTransientDatabaseError } from '../db/errors.js';
import type { ApiError } from '../schemas/common.js';
import { REQUEST_ID_HEADER } from './requestLogger.js';

function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (isTransientDatabaseError(error))
    return new AppError('service_unavailable', 'the database is unavailable');
  if (getDatabaseError(error)?.code === FOREIGN_KEY_VIOLATION) {
    return new AppError('not_found', 'the item or account was deleted during the request');
  }
  // The router throws this for a path with malformed percent-encoding.
  if (error instanceof URIError) return new AppError('not_found', 'the path is not a valid URL');
  return new AppError('internal_error', 'the server failed to handle the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, mediaIds, retryAfterSec } = toAppError(error);
    if (status >= 500)
      logger.error({ err: error, requestId: response.get(REQUEST_ID_HEADER) }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (retryAfterSec !== undefined) response.set('Retry-After', String(retryAfterSec));
    response
      .status(status)
      .type('json')
      .json({ code, message, mediaIds } satisfies ApiError);
  };
}
