import type { ApiClient } from './apiClient';
import type { Item } from './generated/schema';

export function lookUpItem(api: ApiClient, phrase: string): Promise<Item> {
  return api.request('post', '/lookup', { body: { phrase } });
}

export function getItem(api: ApiClient, itemId: string): Promise<Item> {
  return api.request('get', '/items/{id}', { params: { id: itemId }, itemId });
}

export function deleteItem(api: ApiClient, itemId: string): Promise<void> {
  return api.request('delete', '/items/{id}', { params: { id: itemId } });
}
