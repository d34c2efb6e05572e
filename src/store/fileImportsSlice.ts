import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { addUnsavedWorkCleanup } from './addUnsavedWorkCleanup';
import { draftDeleted } from './draftsSlice';
import type { MediaType } from './editableSegment';

interface FileImport {
  id: string;
  ownerId: string;
  type: MediaType;
  isRunning: boolean;
  /** One message for each file that was not added. */
  refusals: string[];
}

const initialState: Record<string, FileImport> = {};

/**
 * The last import of picked files in each segment editor, by editor id. An import outlives the
 * editor's screen, and is abandoned when its entry is deleted with the draft or the Board.
 */
export const fileImportsSlice = createSlice({
  name: 'fileImports',
  initialState,
  reducers: {
    fileImportStarted: (
      state,
      {
        payload: { editorId, ...fileImport },
      }: PayloadAction<{ editorId: string } & Pick<FileImport, 'id' | 'ownerId' | 'type'>>,
    ) => {
      state[editorId] = { ...fileImport, isRunning: true, refusals: [] };
    },
    fileImportFinished: (
      state,
      { payload }: PayloadAction<{ editorId: string; refusals: string[] }>,
    ) => {
      const fileImport = state[payload.editorId];
      if (fileImport) Object.assign(fileImport, { isRunning: false, refusals: payload.refusals });
    },
    fileRefusalsDismissed: (state, { payload: editorId }: PayloadAction<string>) => {
      const fileImport = state[editorId];
      if (fileImport) fileImport.refusals = [];
    },
  },
  extraReducers: (builder) => {
    addUnsavedWorkCleanup(builder);
    builder.addCase(draftDeleted, (state, { payload: userId }) => {
      delete state[userId];
    });
  },
  selectors: {
    selectFileImport: (state, editorId: string) => state[editorId],
    selectIsImporting: (state, editorId: string) => state[editorId]?.isRunning ?? false,
  },
});

export const { fileImportStarted, fileImportFinished, fileRefusalsDismissed } =
  fileImportsSlice.actions;
export const { selectFileImport, selectIsImporting } = fileImportsSlice.selectors;
