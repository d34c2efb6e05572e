import { selectUser } from '@/store/accountSlice';
import type { AppStore } from '@/store/createStore';
import {
  ownedItemsListed,
  ownedItemsUnlisted,
  selectOwnedItemRecords,
} from '@/store/ownedItemsSlice';
import { getServerTime } from '@/utils/serverClock';

import type { ApiClient } from './apiClient';
import type { OwnedItemPage } from './generated/schema';
import { listOwnedItems } from './ownedItems';

interface OwnerContext {
  api: ApiClient;
  store: AppStore;
  ownerId: string;
}

async function loadAndRecordPage(
  { api, store, ownerId }: OwnerContext,
  cursor?: string,
): Promise<OwnedItemPage> {
  const page = await listOwnedItems(api, cursor);
  if (selectUser(store.getState())?.id !== ownerId) {
    throw new Error('The account changed while its items were loading');
  }
  store.dispatch(ownedItemsListed({ ownerId, items: page.items }));
  return page;
}

/** Reads on from `page` until each of `itemIds` has been listed, and returns those that never are. */
async function findUnlistedIds(
  context: OwnerContext,
  itemIds: string[],
  page: OwnedItemPage,
): Promise<string[]> {
  const remainingIds = itemIds.filter((itemId) => !page.items.some(({ id }) => id === itemId));
  if (remainingIds.length === 0 || page.nextCursor === null) return remainingIds;

  return findUnlistedIds(context, remainingIds, await loadAndRecordPage(context, page.nextCursor));
}

/**
 * Loads a page of the owner's items. Loading the first page also finds the recorded items that have
 * expired or were deleted on another phone.
 */
export async function loadOwnedItems(
  context: OwnerContext,
  cursor?: string,
): Promise<OwnedItemPage> {
  if (cursor) return loadAndRecordPage(context, cursor);

  // Read before the request, so that an item published meanwhile is not taken for a deleted one.
  const recordedIds = selectOwnedItemRecords(context.store.getState(), context.ownerId)
    .filter(({ status }) => status !== 'expired')
    .map(({ id }) => id);
  const firstPage = await loadAndRecordPage(context);

  findUnlistedIds(context, recordedIds, firstPage).then(
    (itemIds) => context.store.dispatch(ownedItemsUnlisted({ itemIds, now: getServerTime() })),
    // The first page does not wait for later ones. The next load repeats a search that failed.
    () => undefined,
  );
  return firstPage;
}
