import type { TFunction } from 'i18next';

import { LIMITS } from '@/services/generated/constants';
import { RequestError } from '@/utils/requestError';

import { formatDuration } from './formatTime';

const DEFAULT_RETRY_AFTER_SEC = 60;

/** Returns the text that the user reads for any thrown value. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  if (!(error instanceof RequestError)) return t('errors.unknown');

  const { retryAfterSec = DEFAULT_RETRY_AFTER_SEC } = error.details;
  // The second key covers a code that a newer server sends to an older app.
  return t([`errors.${error.code}`, 'errors.unknown'], {
    limits: LIMITS,
    retryAfter: formatDuration(t, retryAfterSec * 1000),
  });
}
