import { selectUser } from '@/store/accountSlice';
import { selectEditedBoardIds } from '@/store/boardEditsSlice';
import type { AppStore } from '@/store/createStore';
import { itemBecameUnavailable } from '@/store/itemActions';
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

function listRecordedIds({ store, ownerId }: OwnerContext): string[] {
  const state = store.getState();
  const records = selectOwnedItemRecords(state, ownerId).filter(
    ({ status }) => status !== 'expired',
  );
  // Signing out deletes the records and keeps the edits.
  return [...new Set([...records.map(({ id }) => id), ...selectEditedBoardIds(state, ownerId)])];
}

function recordUnlistedItems({ store }: OwnerContext, itemIds: string[]): void {
  store.dispatch(ownedItemsUnlisted({ itemIds, now: getServerTime() }));
  for (const itemId of itemIds) store.dispatch(itemBecameUnavailable(itemId));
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
  const recordedIds = listRecordedIds(context);
  const firstPage = await loadAndRecordPage(context);

  findUnlistedIds(context, recordedIds, firstPage).then(
    (itemIds) => recordUnlistedItems(context, itemIds),
    // The first page does not wait for later ones. The next load repeats a search that failed.
    () => undefined,
  );
  return firstPage;
}
