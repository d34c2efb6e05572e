import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MediaIdsByPath } from './editableSegment';

const initialState: MediaIdsByPath = {};

/** Finished uploads. Stored, so that a restart does not upload a file twice. */
export const uploadedMediaSlice = createSlice({
  name: 'uploadedMedia',
  initialState,
  reducers: {
    uploadFinished: (state, { payload }: PayloadAction<{ path: string; mediaId: string }>) => {
      state[payload.path] = payload.mediaId;
    },
    /** The payload is the `mediaIds` of a `media_unavailable` error. Their files upload again. */
    mediaBecameUnavailable: (state, { payload: mediaIds }: PayloadAction<string[]>) =>
      Object.fromEntries(Object.entries(state).filter(([, id]) => !mediaIds.includes(id))),
    draftFileDeleted: (state, { payload: path }: PayloadAction<string>) => {
      delete state[path];
    },
  },
  selectors: { selectMediaIdsByPath: (state) => state },
});

export const { uploadFinished, mediaBecameUnavailable, draftFileDeleted } =
  uploadedMediaSlice.actions;
export const { selectMediaIdsByPath } = uploadedMediaSlice.selectors;
