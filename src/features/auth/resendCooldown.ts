import { LIMITS } from '@/services/generated/constants';
import { hasErrorCode } from '@/utils/requestError';

/** Returns 0 for a failure that is not the resend cooldown, such as the hourly mail limit. */
export function getResendCooldownSec(error: unknown): number {
  const retryAfterSec = hasErrorCode(error, 'rate_limited') ? error.details.retryAfterSec : 0;
  return retryAfterSec && retryAfterSec <= LIMITS.resendCooldownSec ? retryAfterSec : 0;
}
