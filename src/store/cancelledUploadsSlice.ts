import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { draftFileDeleted } from './uploadedMediaSlice';
import { uploadsRetried } from './uploadsSlice';

const initialState: string[] = [];

/** The file paths of cancelled uploads. Stored, so that only the user's Retry starts one again. */
export const cancelledUploadsSlice = createSlice({
  name: 'cancelledUploads',
  initialState,
  reducers: {
    uploadCancelled: (state, { payload: path }: PayloadAction<string>) => [...state, path],
  },
  extraReducers: (builder) => {
    builder
      .addCase(uploadsRetried, (state, { payload }) =>
        state.filter((path) => !payload.includes(path)),
      )
      .addCase(draftFileDeleted, (state, { payload }) => state.filter((path) => path !== payload));
  },
  selectors: { selectCancelledPaths: (state) => state },
});

export const { uploadCancelled } = cancelledUploadsSlice.actions;
export const { selectCancelledPaths } = cancelledUploadsSlice.selectors;
