import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { startOfDay } from 'date-fns/startOfDay';

import type { ItemKind, ItemStatus, OwnedItem } from '@/services/generated/schema';

import { itemDeleted, itemReceived, ownPhraseLearned } from './itemActions';
import { sessionEnded } from './sessionSlice';

export interface OwnedItemRecord {
  id: string;
  ownerId: string;
  kind: ItemKind;
  title: string;
  expiresAt: string;
  /** `expired` is set only once the server omits the item: another phone may have extended it. */
  status: ItemStatus | 'expired';
  /** Null for an item that was published from another phone, or is no longer served. */
  phrase: string | null;
  phraseHint: string | null;
}

type OwnedItemsState = Record<string, OwnedItemRecord>;

const initialState: OwnedItemsState = {};

/** What the server cannot tell the owner: an item's phrase, and its title after it has expired. */
export const ownedItemsSlice = createSlice({
  name: 'ownedItems',
  initialState,
  reducers: {
    ownedItemsListed: (
      state,
      { payload: { ownerId, items } }: PayloadAction<{ ownerId: string; items: OwnedItem[] }>,
    ) => {
      for (const { id, kind, title, expiresAt, status, phraseHint } of items) {
        const phrase = status === 'live' ? (state[id]?.phrase ?? null) : null;
        state[id] = { id, ownerId, kind, title, expiresAt, status, phrase, phraseHint };
      }
    },
    /** The owner's complete list, read at `now`, omits `itemIds`. */
    ownedItemsUnlisted: (
      state,
      { payload: { itemIds, now } }: PayloadAction<{ itemIds: string[]; now: number }>,
    ) => {
      for (const itemId of itemIds) {
        const record = state[itemId];
        if (record?.status === 'live' && Date.parse(record.expiresAt) <= now) {
          state[itemId] = { ...record, status: 'expired', phrase: null, phraseHint: null };
        } else if (record?.status !== 'expired') {
          delete state[itemId];
        }
      }
      // Includes the records of an account whose session expired, which no list would ever clear.
      for (const { id, expiresAt } of Object.values(state)) {
        if (new Date(expiresAt) < startOfDay(now)) delete state[id];
      }
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(ownPhraseLearned, (state, { payload: { item, phrase } }) => {
        const { id, kind, title, expiresAt, author } = item;
        state[id] = {
          id,
          ownerId: author.id,
          kind,
          title,
          expiresAt,
          status: 'live',
          phrase,
          phraseHint: null,
        };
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
  selectors: {
    selectOwnedItemRecords: createSelector(
      [(state: OwnedItemsState) => state, (_state: OwnedItemsState, ownerId: string) => ownerId],
      (state, ownerId) => Object.values(state).filter((record) => record.ownerId === ownerId),
    ),
  },
});

export const { ownedItemsListed, ownedItemsUnlisted } = ownedItemsSlice.actions;
export const { selectOwnedItemRecords } = ownedItemsSlice.selectors;
