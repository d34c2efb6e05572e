import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ColorScheme } from '@/constants/tokens';
import type { Language } from '@/services/generated/schema';

export interface Preferences {
  theme: ColorScheme | 'system';
  language: Language | 'system';
}

const initialState: Preferences = { theme: 'system', language: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectPreferences: (state) => state },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
