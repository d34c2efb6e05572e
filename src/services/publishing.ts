import type { PublishAttempt } from '@/store/draftsSlice';
import { hasErrorCode } from '@/utils/requestError';

import type { ApiClient } from './apiClient';
import type { Item } from './generated/schema';
import { lookUpItem } from './items';

// The largest item is several hundred kilobytes of text.
const PUBLISH_TIMEOUT_MS = 30_000;

export function publishItem(
  api: ApiClient,
  { request, idempotencyKey }: PublishAttempt,
): Promise<Item> {
  return api.request('post', '/items', {
    body: request,
    idempotencyKey,
    timeoutMs: PUBLISH_TIMEOUT_MS,
  });
}

/** Resolves to the live item that `attempt` created, or to null when there is none. */
export async function findAttemptedItem(
  api: ApiClient,
  { request }: PublishAttempt,
  userId: string,
): Promise<Item | null> {
  try {
    const item = await lookUpItem(api, request.phrase);
    // The phrase may open another item, even the user's own. Segment ids are unique to the draft.
    const hasDraftSegment = item.segments.some(({ id }) =>
      request.segments.some((segment) => segment.id === id),
    );
    return item.author.id === userId && hasDraftSegment ? item : null;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}
