import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '@/services/generated/schema';

import { sessionEnded, sessionStarted } from './sessionSlice';

interface AccountState {
  /** The last known profile, stored so that the app starts signed in while offline. */
  user: User | null;
}

const initialState: AccountState = { user: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    userUpdated: (state, { payload: user }: PayloadAction<User>) => {
      // A response can arrive after its account has signed out.
      if (state.user?.id === user.id) state.user = user;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (_state, { payload }) => ({ user: payload.user }))
      .addCase(sessionEnded, () => initialState);
  },
  selectors: { selectUser: (state) => state.user },
});

export const { userUpdated } = accountSlice.actions;
export const { selectUser } = accountSlice.selectors;
