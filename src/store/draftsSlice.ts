import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ItemKind, ListingRequest, PublishItemRequest } from '@/services/generated/schema';

import type { EditableSegment } from './editableSegment';
import { sessionEnded } from './sessionSlice';

export type Lifetime = { lifetimeHours: number } | { expiresAt: string };

/** A publish request that may have reached the server although no response arrived. */
export interface PublishAttempt {
  idempotencyKey: string;
  request: PublishItemRequest;
}

export interface Draft {
  kind: ItemKind;
  segments: EditableSegment[];
  title: string;
  phrase: string;
  lifetime: Lifetime;
  listing: ListingRequest | null;
  commentsEnabled: boolean;
  publishAttempt: PublishAttempt | null;
}

const DEFAULT_LIFETIME: Lifetime = { lifetimeHours: 24 };

const initialState: Record<string, Draft> = {};

/** One draft for each account, by user id. It outlives the session, but not the account. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftStarted: (
      state,
      { payload }: PayloadAction<{ userId: string; kind: ItemKind; phrase: string }>,
    ) => {
      state[payload.userId] = {
        kind: payload.kind,
        segments: [],
        title: '',
        phrase: payload.phrase,
        lifetime: DEFAULT_LIFETIME,
        listing: null,
        commentsEnabled: true,
        publishAttempt: null,
      };
    },
    draftChanged: (
      state,
      { payload }: PayloadAction<{ userId: string; changes: Partial<Draft> }>,
    ) => {
      const draft = state[payload.userId];
      if (draft) Object.assign(draft, payload.changes);
    },
    /** The draft was published or discarded. The payload is the user id. */
    draftDeleted: (state, { payload: userId }: PayloadAction<string>) => {
      delete state[userId];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, (state, { payload: { userId, reason } }) => {
      if (reason === 'account_deleted') delete state[userId];
    });
  },
  selectors: { selectDraft: (state, userId: string) => state[userId] },
});

export const { draftStarted, draftChanged, draftDeleted } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;
