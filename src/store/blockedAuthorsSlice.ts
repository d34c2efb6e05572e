import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Author } from '@/services/generated/schema';

export type BlockedAuthor = Pick<Author, 'id' | 'displayName'>;

const initialState: Record<string, BlockedAuthor> = {};

/** Kept on the phone, so that blocking works while signed out. */
export const blockedAuthorsSlice = createSlice({
  name: 'blockedAuthors',
  initialState,
  reducers: {
    authorBlocked: (state, { payload: { id, displayName } }: PayloadAction<BlockedAuthor>) => {
      state[id] = { id, displayName };
    },
    authorUnblocked: (state, { payload: authorId }: PayloadAction<string>) => {
      delete state[authorId];
    },
  },
  selectors: { selectBlockedAuthors: (state) => state },
});

export const { authorBlocked, authorUnblocked } = blockedAuthorsSlice.actions;
export const { selectBlockedAuthors } = blockedAuthorsSlice.selectors;
