import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { ItemKind } from '@/services/generated/schema';

import { itemBecameUnavailable, itemDeleted, itemReceived } from './itemActions';

const MAX_ENTRY_COUNT = 10;

export interface RecentPhrase {
  itemId: string;
  /** Reopens the item, so a stranger's later use of the same phrase is never shown. */
  itemToken: string;
  phrase: string;
  title: string;
  kind: ItemKind;
  expiresAt: string;
  openedAt: string;
}

const initialState: RecentPhrase[] = [];

export const recentPhrasesSlice = createSlice({
  name: 'recentPhrases',
  initialState,
  reducers: {
    phraseOpened: (state, { payload: entry }: PayloadAction<RecentPhrase>) =>
      [entry, ...state.filter(({ itemId }) => itemId !== entry.itemId)].slice(0, MAX_ENTRY_COUNT),
    recentPhrasesCleared: () => initialState,
  },
  extraReducers: (builder) => {
    builder
      .addCase(itemReceived, (state, { payload: item }) => {
        const entry = state.find(({ itemId }) => itemId === item.id);
        if (entry) entry.expiresAt = item.expiresAt;
      })
      .addMatcher(isAnyOf(itemBecameUnavailable, itemDeleted), (state, { payload }) =>
        state.filter(({ itemId }) => itemId !== payload),
      );
  },
  selectors: {
    selectRecentPhrases: (state) => state,
    selectRecentPhrase: (state, itemId: string) => state.find((entry) => entry.itemId === itemId),
  },
});

export const { phraseOpened, recentPhrasesCleared } = recentPhrasesSlice.actions;
export const { selectRecentPhrases, selectRecentPhrase } = recentPhrasesSlice.selectors;
