import type { RootState } from './createStore';
import { selectRecentPhrase } from './recentPhrasesSlice';

/** Returns the item's phrase when this phone published it for the current user or opened it. */
export function selectKnownPhrase(state: RootState, itemId: string): string | null {
  const record = state.ownedItems[itemId];
  const ownPhrase = record?.ownerId === state.account.user?.id ? record?.phrase : null;

  return ownPhrase ?? selectRecentPhrase(state, itemId)?.phrase ?? null;
}
