import { parseItemLink } from '@/utils/itemLink';

import { submitPendingPhrase } from './pendingPhrase';

// On Android, Google sign-in returns through this link. expo-auth-session consumes it.
const OAUTH_REDIRECT_PATTERN = /^[\w.-]+:\/+oauthredirect\b/;

/** Keeps the secrets of an incoming link from the router. Null means no navigation. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  if (OAUTH_REDIRECT_PATTERN.test(path)) return null;

  const phrase = parseItemLink(path);
  if (phrase === null) return path;

  submitPendingPhrase(phrase);
  return '/';
}
