import type { ApiClient } from './apiClient';
import type { Listing, ListingRequest, OwnedItemPage } from './generated/schema';

export function listOwnedItems(api: ApiClient, cursor?: string): Promise<OwnedItemPage> {
  return api.request('get', '/me/items', { query: { cursor } });
}

export function requestListing(
  api: ApiClient,
  itemId: string,
  body: ListingRequest,
): Promise<Listing> {
  return api.request('post', '/items/{id}/listing', { params: { id: itemId }, body });
}

export function withdrawListing(api: ApiClient, itemId: string): Promise<void> {
  return api.request('delete', '/items/{id}/listing', { params: { id: itemId } });
}
