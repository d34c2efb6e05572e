import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RequestErrorCode } from '@/utils/requestError';

import { sessionStarted } from './sessionSlice';
import { draftFileDeleted, uploadFinished } from './uploadedMediaSlice';

export type UploadFailureReason = RequestErrorCode | 'cancelled' | 'file_missing';

interface UploadsState {
  /** From 0 to 1, by file path. */
  progress: Record<string, number>;
  /** By file path. A failed upload waits for the user's Retry. */
  failures: Record<string, UploadFailureReason>;
}

const initialState: UploadsState = { progress: {}, failures: {} };

function resetUpload(state: UploadsState, path: string): void {
  delete state.progress[path];
  delete state.failures[path];
}

/** Running and failed uploads. Not stored, so a restart tries each of them again. */
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadProgressed: (state, { payload }: PayloadAction<{ path: string; fraction: number }>) => {
      state.progress[payload.path] = payload.fraction;
    },
    uploadFailed: (
      state,
      { payload }: PayloadAction<{ path: string; reason: UploadFailureReason }>,
    ) => {
      state.failures[payload.path] = payload.reason;
    },
    uploadsRetried: (state, { payload: paths }: PayloadAction<string[]>) => {
      for (const path of paths) resetUpload(state, path);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(uploadFinished, (state, { payload }) => resetUpload(state, payload.path))
      .addCase(draftFileDeleted, (state, { payload: path }) => resetUpload(state, path))
      // Uploads that failed with the previous session continue in the new one.
      .addCase(sessionStarted, () => initialState);
  },
});

export const { uploadProgressed, uploadFailed, uploadsRetried } = uploadsSlice.actions;
