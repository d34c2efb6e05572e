import { tmpdir } from 'node:os';
import path from 'node:path';

import type { AppConfig } from '../src/core/context.js';
import { LIMITS } from '../src/core/limits.js';
import { getDatabaseName } from './databaseAdmin.js';

export const DEV_CONFIG: AppConfig = {
  jwtKey: 'development-jwt-key-0123456789abcdef',
  phraseKey: 'development-phrase-key-0123456789abcdef',
  // Lets a test on this machine choose its client network with X-Forwarded-For.
  trustProxy: ['loopback'],
  // Seeding and local load tests publish in bulk.
  publishLimitPerHour: 1_000_000_000,
  // Every local client shares one address.
  networkLimitMultiplier: 100,
  longPollTimeoutMs: LIMITS.longPollTimeoutSec * 1000,
};

/** One directory per database, so that files survive a restart along with their rows. */
export function getDevMediaDirectory(databaseUrl: string): string {
  return path.join(tmpdir(), `sayso-media-${encodeURIComponent(getDatabaseName(databaseUrl))}`);
}
