import type { ErrorCode } from '@/services/generated/schema';

/** A server error code, or `network_error` when no response arrived. */
export type RequestErrorCode = ErrorCode | 'network_error';

interface RequestErrorDetails {
  status?: number;
  retryAfterSec?: number;
  mediaIds?: string[];
}

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    readonly details: RequestErrorDetails = {},
  ) {
    super(`Request failed with code ${code} and status ${details.status ?? 'none'}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

/** Whether the same request can succeed later without any change by the user. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error', 'service_unavailable');
}
