import type { ActionReducerMapBuilder } from '@reduxjs/toolkit';

import { itemDeleted } from './itemActions';
import { ownedItemsListed, ownedItemsUnlisted } from './ownedItemsSlice';
import { sessionEnded } from './sessionSlice';

/** Deletes entries of unsaved work, keyed by item id, once their item or their account is gone. */
export function addUnsavedWorkCleanup<Entry extends { ownerId: string }>(
  builder: ActionReducerMapBuilder<Record<string, Entry>>,
): void {
  builder
    .addCase(itemDeleted, (state, { payload: itemId }) => {
      delete state[itemId];
    })
    // Only the owner's list proves that a Board is gone: an expired token also reads a 404.
    .addCase(ownedItemsUnlisted, (state, { payload: { itemIds } }) => {
      for (const itemId of itemIds) delete state[itemId];
    })
    .addCase(ownedItemsListed, (state, { payload: { items } }) => {
      for (const { id, status } of items) {
        if (status === 'removed') delete state[id];
      }
    })
    .addCase(sessionEnded, (state, { payload: { userId, reason } }) => {
      if (reason !== 'account_deleted') return;
      for (const [key, { ownerId }] of Object.entries(state)) {
        if (ownerId === userId) delete state[key];
      }
    });
}
