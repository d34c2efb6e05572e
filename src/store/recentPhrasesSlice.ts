import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { ItemKind } from '@/services/generated/schema';

import { itemBecameUnavailable, itemDeleted, itemReceived } from './itemActions';
import { sessionEnded } from './sessionSlice';

const MAX_ENTRY_COUNT = 10;

export interface RecentPhrase {
  itemId: string;
  /** Reopens the item, so a stranger's later use of the same phrase is never shown. */
  itemToken: string;
  authorId: string;
  phrase: string;
  title: string;
  kind: ItemKind;
  expiresAt: string;
  openedAt: string;
  /** The Board version that was last on screen, to tell whether it has changed since. */
  seenVersion: number;
}

const initialState: RecentPhrase[] = [];

function findEntry(entries: RecentPhrase[], itemId: string): RecentPhrase | undefined {
  return entries.find((entry) => entry.itemId === itemId);
}

export const recentPhrasesSlice = createSlice({
  name: 'recentPhrases',
  initialState,
  reducers: {
    phraseOpened: (state, { payload: entry }: PayloadAction<RecentPhrase>) => {
      const { seenVersion } = findEntry(state, entry.itemId) ?? entry;
      // A phrase has one live item, so an older entry with the same phrase has ended.
      const otherEntries = state.filter(
        ({ itemId, phrase }) => itemId !== entry.itemId && phrase !== entry.phrase,
      );
      return [{ ...entry, seenVersion }, ...otherEntries].slice(0, MAX_ENTRY_COUNT);
    },
    itemVersionSeen: (state, { payload }: PayloadAction<{ itemId: string; version: number }>) => {
      const entry = findEntry(state, payload.itemId);
      if (entry) entry.seenVersion = payload.version;
    },
    recentPhrasesCleared: () => initialState,
  },
  extraReducers: (builder) => {
    builder
      .addCase(itemReceived, (state, { payload: item }) => {
        const entry = findEntry(state, item.id);
        if (entry) entry.expiresAt = item.expiresAt;
      })
      // Signing out forgets the phrases of the account's own items.
      .addCase(sessionEnded, (state, { payload: { userId, reason } }) =>
        reason === 'expired' ? state : state.filter(({ authorId }) => authorId !== userId),
      )
      .addMatcher(isAnyOf(itemBecameUnavailable, itemDeleted), (state, { payload }) =>
        state.filter(({ itemId }) => itemId !== payload),
      );
  },
  selectors: {
    selectRecentPhrases: (state) => state,
    selectRecentPhrase: findEntry,
  },
});

export const { itemVersionSeen, phraseOpened, recentPhrasesCleared } = recentPhrasesSlice.actions;
export const { selectRecentPhrases, selectRecentPhrase } = recentPhrasesSlice.selectors;
