import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { addUnsavedWorkCleanup } from './addUnsavedWorkCleanup';
import { draftDeleted } from './draftsSlice';
import type { TableRow } from './editableSegment';

/** What the user has typed for one segment, valid or not. `id` is the segment's. */
export type SegmentForm =
  | { id: string; type: 'text'; text: string }
  | { id: string; type: 'table'; rows: TableRow[] }
  | { id: string; type: 'youtube'; url: string };

const initialState: Record<string, { ownerId: string; form: SegmentForm }> = {};

/**
 * The open form of each segment editor, by editor id: the user id for a draft, the item id for a
 * Board. Half-typed text survives a restart here without becoming a segment.
 */
export const segmentFormsSlice = createSlice({
  name: 'segmentForms',
  initialState,
  reducers: {
    segmentFormOpened: (
      state,
      { payload }: PayloadAction<{ editorId: string; ownerId: string; form: SegmentForm }>,
    ) => {
      state[payload.editorId] = { ownerId: payload.ownerId, form: payload.form };
    },
    segmentFormChanged: (
      state,
      { payload }: PayloadAction<{ editorId: string; form: SegmentForm }>,
    ) => {
      const entry = state[payload.editorId];
      if (entry) entry.form = payload.form;
    },
    segmentFormClosed: (state, { payload: editorId }: PayloadAction<string>) => {
      delete state[editorId];
    },
  },
  extraReducers: (builder) => {
    addUnsavedWorkCleanup(builder);
    builder.addCase(draftDeleted, (state, { payload: userId }) => {
      delete state[userId];
    });
  },
  selectors: { selectSegmentForm: (state, editorId: string) => state[editorId]?.form },
});

export const { segmentFormOpened, segmentFormChanged, segmentFormClosed } =
  segmentFormsSlice.actions;
export const { selectSegmentForm } = segmentFormsSlice.selectors;
