import type { AppConfig } from '../src/core/context.js';
import { LIMITS } from '../src/core/limits.js';

export const DEV_CONFIG: AppConfig = {
  jwtKey: 'development-jwt-key-0123456789abcdef',
  phraseKey: 'development-phrase-key-0123456789abcdef',
  // Lets a test on this machine choose its client network with X-Forwarded-For.
  trustProxy: ['loopback'],
  longPollTimeoutMs: LIMITS.longPollTimeoutSec * 1000,
};
