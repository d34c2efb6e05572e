import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { itemBecameUnavailable, itemDeleted } from './itemActions';
import { sessionEnded } from './sessionSlice';

export interface UnsentTextKey {
  itemId: string;
  /** Tells the item's comment field and its report forms apart. */
  fieldId: string;
}

const initialState: Record<string, Record<string, string>> = {};

/** Comments and report details being typed. They outlive their sheet, but not the app. */
export const unsentTextsSlice = createSlice({
  name: 'unsentTexts',
  initialState,
  reducers: {
    unsentTextChanged: (state, { payload }: PayloadAction<UnsentTextKey & { text: string }>) => {
      state[payload.itemId] = { ...state[payload.itemId], [payload.fieldId]: payload.text };
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionEnded, (state, { payload }) =>
        payload.reason === 'expired' ? state : initialState,
      )
      .addMatcher(isAnyOf(itemBecameUnavailable, itemDeleted), (state, { payload: itemId }) => {
        delete state[itemId];
      });
  },
  selectors: {
    selectUnsentText: (state, { itemId, fieldId }: UnsentTextKey) => state[itemId]?.[fieldId] ?? '',
  },
});

export const { unsentTextChanged } = unsentTextsSlice.actions;
export const { selectUnsentText } = unsentTextsSlice.selectors;
