import type { ApiClient } from './apiClient';
import type { ExtendBoardRequest, Item, ReplaceSegmentsRequest } from './generated/schema';

export function replaceSegments(
  api: ApiClient,
  itemId: string,
  body: ReplaceSegmentsRequest,
): Promise<Item> {
  return api.request('patch', '/items/{id}/segments', { params: { id: itemId }, body });
}

export function extendBoard(
  api: ApiClient,
  itemId: string,
  body: ExtendBoardRequest,
): Promise<Item> {
  return api.request('post', '/items/{id}/extend', { params: { id: itemId }, body });
}
