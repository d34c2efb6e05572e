import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';
import type { z } from 'zod';

import { AppError } from '../core/errors.js';
import { LIMITS } from '../core/limits.js';
import type { RouteContract } from '../schemas/contract.js';

type RequestPart = 'params' | 'query' | 'headers' | 'body';
type RequestParser = (
  request: Request,
  response: Response,
) => Promise<Record<RequestPart, unknown>>;

const MAX_REPORTED_ISSUES = 3;

function parseRequestPart(
  request: Request,
  part: RequestPart,
  schema: z.ZodType | undefined,
): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(request[part]);
  if (result.success) return result.data;
  const message = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => `${[part, ...issue.path].join('.')}: ${issue.message}`)
    .join('; ');
  throw new AppError(part === 'params' ? 'not_found' : 'invalid_request', message);
}

// The parser's own error quotes the body, which can hold a phrase or a password.
function translateBodyError(error: unknown, maxBytes: number): AppError {
  return error instanceof Error && 'type' in error && error.type === 'entity.too.large'
    ? new AppError('payload_too_large', `body: must have at most ${maxBytes} bytes`)
    : new AppError('invalid_request', 'body: must be a JSON object in UTF-8');
}

export function createRequestParser(contract: RouteContract): RequestParser {
  const maxBytes = contract.bodyMaxBytes ?? LIMITS.bodyMaxBytes;
  const readJsonBody = promisify(express.json({ limit: maxBytes }));

  return async (request, response) => {
    if (contract.body) {
      // The server has no request timeout, for the sake of uploads.
      const timer = setTimeout(() => request.destroy(), LIMITS.bodyTimeoutSec * 1000);
      try {
        await readJsonBody(request, response);
      } catch (error) {
        throw translateBodyError(error, maxBytes);
      } finally {
        clearTimeout(timer);
      }
    }
    return {
      params: parseRequestPart(request, 'params', contract.params),
      query: parseRequestPart(request, 'query', contract.query),
      headers: parseRequestPart(request, 'headers', contract.headers),
      body: parseRequestPart(request, 'body', contract.body),
    };
  };
}
