import { randomBytes } from 'node:crypto';

/** 128 random bits as 32 hexadecimal digits. */
export function generateRandomToken(): string {
  return randomBytes(16).toString('hex');
}
