import { parseItemLink } from '@/utils/itemLink';

import { submitPendingPhrase } from './pendingPhrase';

/** Takes the phrase out of an incoming link before the router sees it. */
export function redirectSystemPath({ path }: { path: string }): string {
  const phrase = parseItemLink(path);
  if (phrase === null) return path;

  submitPendingPhrase(phrase);
  return '/';
}
