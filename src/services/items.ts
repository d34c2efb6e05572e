import type { ApiClient } from './apiClient';
import type { Item } from './generated/schema';

// The server answers an unchanged item after 25 seconds.
const LONG_POLL_TIMEOUT_MS = 35_000;

export function lookUpItem(api: ApiClient, phrase: string): Promise<Item> {
  return api.request('post', '/lookup', { body: { phrase } });
}

export function getItem(api: ApiClient, itemId: string): Promise<Item> {
  return api.request('get', '/items/{id}', { params: { id: itemId }, itemId });
}

/** Resolves to the item once its version or expiry differs from `item`, or to nothing. */
export function waitForItemChange(
  api: ApiClient,
  { id, version, expiresAt }: Pick<Item, 'id' | 'version' | 'expiresAt'>,
  signal: AbortSignal,
): Promise<Item | void> {
  return api.request('get', '/items/{id}/changes', {
    params: { id },
    query: { version, expiresAt },
    itemId: id,
    timeoutMs: LONG_POLL_TIMEOUT_MS,
    signal,
  });
}

export function deleteItem(api: ApiClient, itemId: string): Promise<void> {
  return api.request('delete', '/items/{id}', { params: { id: itemId } });
}
