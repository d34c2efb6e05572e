import { createSlice } from '@reduxjs/toolkit';

import type { ItemKind } from '@/services/generated/schema';

import { itemDeleted, itemReceived, ownPhraseLearned } from './itemActions';
import { sessionEnded } from './sessionSlice';

export interface OwnedItemRecord {
  id: string;
  ownerId: string;
  kind: ItemKind;
  title: string;
  expiresAt: string;
  /** Null for an item that was published from another phone. */
  phrase: string | null;
}

const initialState: Record<string, OwnedItemRecord> = {};

/** What the server cannot tell the owner: an item's phrase, and its title after it has expired. */
export const ownedItemsSlice = createSlice({
  name: 'ownedItems',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(ownPhraseLearned, (state, { payload: { item, phrase } }) => {
        const { id, kind, title, expiresAt } = item;
        state[id] = { id, ownerId: item.author.id, kind, title, expiresAt, phrase };
      })
      .addCase(itemReceived, (state, { payload: item }) => {
        const record = state[item.id];
        if (record) record.expiresAt = item.expiresAt;
      })
      .addCase(itemDeleted, (state, { payload: itemId }) => {
        delete state[itemId];
      })
      .addCase(sessionEnded, (state, { payload: { userId, reason } }) => {
        if (reason === 'expired') return;
        for (const record of Object.values(state)) {
          if (record.ownerId === userId) delete state[record.id];
        }
      });
  },
});
