import type { z } from 'zod';

import type { ErrorCode } from '../core/errors.js';

/**
 * - `none`: the bearer token is not read.
 * - `optional`: a missing, invalid or revoked token means signed out.
 * - `user`, `verified`, `admin`: 401 without a session; 403 without the verification or the role.
 */
export type AuthLevel = 'none' | 'optional' | 'user' | 'verified' | 'admin';

/** The one declaration of an endpoint: the source of validation, handler types and OpenAPI. */
export interface RouteContract {
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax: `/items/:id`. */
  path: string;
  auth: AuthLevel;
  /** A malformed path parameter is answered like an unknown one, with 404. */
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Keys are lowercase header names. */
  headers?: z.ZodObject;
  /** A JSON body. */
  body?: z.ZodType;
  /** Defaults to `LIMITS.bodyMaxBytes`. */
  bodyMaxBytes?: number;
  /** The request is multipart with the field `file`, and the handler reads it. */
  isUpload?: true;
  /** The response is a file, and the handler writes it. */
  isDownload?: true;
  /** The status of a response that has a body. Defaults to 200. */
  status?: 201;
  /** Absent: always 204. Optional: 204 when the handler returns undefined. */
  response?: z.ZodType;
  /** Codes beyond those that `auth` and the request schemas imply. */
  errors?: readonly ErrorCode[];
}

export function defineContract<const Contract extends RouteContract>(contract: Contract): Contract {
  return contract;
}
