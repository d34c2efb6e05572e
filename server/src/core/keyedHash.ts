import { createHmac } from 'node:crypto';

import type { AppConfig } from './context.js';

/**
 * Hashes a value that has too little entropy for a plain hash: a code, an email or an address.
 * The input is a JSON array, which a JWT's signing input never is, so sharing `jwtKey` is safe.
 */
export function computeKeyedHash({ jwtKey }: AppConfig, ...parts: string[]): string {
  return createHmac('sha256', jwtKey).update(JSON.stringify(parts)).digest('base64url');
}
