import { hash, verify } from '@node-rs/argon2';

// Keyboards encode the same visible text differently: a precomposed or combining accent, a
// full-width or ASCII digit. Stored hashes depend on this form, so it must not change.
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Returns an Argon2id PHC string, which records its own salt and cost parameters. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

export async function verifyPassword(
  password: string,
  passwordHash: string | null,
): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, normalizePassword(password));

  // Doing the same work keeps the response time from revealing which accounts exist.
  await hashPassword(password);
  return false;
}
