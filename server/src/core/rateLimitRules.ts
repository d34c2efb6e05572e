import { LIMITS } from './limits.js';

const MINUTE_SEC = 60;
const HOUR_SEC = 60 * MINUTE_SEC;

export interface RateLimitRule {
  maxCount: number;
  windowSec: number;
  /** `maxCount` is multiplied by `AppConfig.networkLimitMultiplier`. */
  isScaled?: true;
}

/** Network limits leave room for a lecture hall behind one address. Lookups have their own. */
export const RATE_LIMIT_RULES = {
  signUpsPerNetwork: { maxCount: 150, windowSec: 15 * MINUTE_SEC, isScaled: true },
  signInsPerNetwork: { maxCount: 600, windowSec: 15 * MINUTE_SEC, isScaled: true },
  // The strict limit includes the network, so that a stranger's guesses do not lock the owner out.
  passwordFailuresPerEmailAndNetwork: { maxCount: 10, windowSec: 15 * MINUTE_SEC },
  passwordFailuresPerEmail: { maxCount: 100, windowSec: HOUR_SEC },
  codeResends: { maxCount: 1, windowSec: LIMITS.resendCooldownSec },
  mailsPerEmail: { maxCount: 10, windowSec: HOUR_SEC },
  mailsPerNetwork: { maxCount: 300, windowSec: 15 * MINUTE_SEC, isScaled: true },
  codeFailuresPerEmail: { maxCount: LIMITS.codeMaxDailyFailures, windowSec: 24 * HOUR_SEC },
  avatarUploadsPerUser: { maxCount: 20, windowSec: HOUR_SEC },
  commentsPerUser: { maxCount: 30, windowSec: 5 * MINUTE_SEC },
  reportsPerReporter: { maxCount: 20, windowSec: HOUR_SEC },
  reportsPerNetwork: { maxCount: 200, windowSec: HOUR_SEC, isScaled: true },
} satisfies Record<string, RateLimitRule>;
