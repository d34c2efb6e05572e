import type { PublishAttempt } from '@/store/draftsSlice';
import { hasErrorCode } from '@/utils/requestError';

import type { ApiClient } from './apiClient';
import type { Item } from './generated/schema';
import { deleteItem, lookUpItem } from './items';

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

/** Deletes the item that `attempt` created, if it created one. Resolves to that item's id. */
export async function revertPublishAttempt(
  api: ApiClient,
  { request }: PublishAttempt,
): Promise<string | null> {
  try {
    const item = await lookUpItem(api, request.phrase);
    // The phrase may open another item, even the user's own. Segment ids are unique to the draft.
    if (item.segments[0]?.id !== request.segments[0]?.id) return null;
    await deleteItem(api, item.id);
    return item.id;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}
