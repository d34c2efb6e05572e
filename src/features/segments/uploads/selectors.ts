import { createSelector } from '@reduxjs/toolkit';

import { selectUser } from '@/store/accountSlice';
import { selectCancelledPaths } from '@/store/cancelledUploadsSlice';
import type { RootState } from '@/store/createStore';
import { listFiles, type DraftFile } from '@/store/editableSegment';
import { selectMediaIdsByPath } from '@/store/uploadedMediaSlice';
import type { UploadFailureReason } from '@/store/uploadsSlice';

// More would split a phone's bandwidth without finishing sooner.
const MAX_CONCURRENT_UPLOAD_COUNT = 2;

/** The files of every account's draft and unsaved Board edits. */
const selectOwnedFiles = createSelector(
  [(state: RootState) => state.boardEdits, (state: RootState) => state.drafts],
  (boardEdits, drafts) => [
    ...Object.values(boardEdits).map(({ ownerId, segments }) => ({
      ownerId,
      files: listFiles(segments),
    })),
    ...Object.entries(drafts).map(([ownerId, { segments }]) => ({
      ownerId,
      files: listFiles(segments),
    })),
  ],
);

export const selectReferencedPaths = createSelector([selectOwnedFiles], (ownedFiles) =>
  ownedFiles.flatMap(({ files }) => files.map(({ path }) => path)),
);

/** Why each upload waits for the user's Retry, by file path. */
export const selectUploadFailures = createSelector(
  [(state: RootState) => state.uploads.failures, selectCancelledPaths],
  (failures, cancelledPaths): Record<string, UploadFailureReason> => ({
    ...failures,
    ...Object.fromEntries(cancelledPaths.map((path) => [path, 'cancelled'])),
  }),
);

/** The files to upload now. A started upload keeps its slot when segments are reordered. */
export const selectActiveUploads = createSelector(
  [
    selectOwnedFiles,
    selectUser,
    selectMediaIdsByPath,
    selectUploadFailures,
    (state: RootState) => state.uploads.progress,
  ],
  (ownedFiles, user, mediaIds, failures, progress): DraftFile[] => {
    if (!user?.emailVerified) return [];

    const outstandingFiles = ownedFiles
      .flatMap(({ ownerId, files }) => (ownerId === user.id ? files : []))
      .filter(({ path }) => !mediaIds[path] && !failures[path]);
    return [
      ...outstandingFiles.filter(({ path }) => path in progress),
      ...outstandingFiles.filter(({ path }) => !(path in progress)),
    ].slice(0, MAX_CONCURRENT_UPLOAD_COUNT);
  },
);
