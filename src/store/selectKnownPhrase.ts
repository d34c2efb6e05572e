import type { RootState } from './createStore';
import type { OwnedItemRecord } from './ownedItemsSlice';
import { selectRecentPhrase } from './recentPhrasesSlice';

/** Returns the phone's record of the item when the current user owns it. */
export function selectOwnedItemRecord(state: RootState, itemId: string): OwnedItemRecord | null {
  const record = state.ownedItems[itemId];
  return record && record.ownerId === state.account.user?.id ? record : null;
}

/** Returns the item's phrase when this phone published it for the current user or opened it. */
export function selectKnownPhrase(state: RootState, itemId: string): string | null {
  return (
    selectOwnedItemRecord(state, itemId)?.phrase ??
    selectRecentPhrase(state, itemId)?.phrase ??
    null
  );
}
