import { hasErrorCode } from '@/utils/requestError';

/** A `catch` handler for a deletion: after a lost response or a race, a 404 means it succeeded. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) throw error;
}
