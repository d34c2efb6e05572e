import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Session } from '@/services/generated/schema';

export interface SessionEnd {
  userId: string;
  /** `expired` covers any token that the server refuses. */
  reason: 'signed_out' | 'expired' | 'account_deleted';
}

interface SessionState {
  /** Persisted in the keychain, never with the rest of the store. */
  token: string | null;
  /** True from the moment a session expires until the app has led the user to Sign in. */
  hasExpired: boolean;
}

const initialState: SessionState = { token: null, hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<Session>) => ({
      token: payload.token,
      hasExpired: false,
    }),
    sessionEnded: (_state, { payload }: PayloadAction<SessionEnd>) => ({
      token: null,
      hasExpired: payload.reason === 'expired',
    }),
    sessionExpiryHandled: (state) => {
      state.hasExpired = false;
    },
  },
  selectors: {
    selectToken: (state) => state.token,
    selectHasSessionExpired: (state) => state.hasExpired,
  },
});

export const { sessionStarted, sessionEnded, sessionExpiryHandled } = sessionSlice.actions;
export const { selectToken, selectHasSessionExpired } = sessionSlice.selectors;
