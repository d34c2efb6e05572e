import { useEffect, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { useDependencies } from '@/platform/DependenciesContext';
import { useApiClient } from '@/services/ApiClientContext';
import { uploadMedia } from '@/services/media';
import type { DraftFile } from '@/store/editableSegment';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { uploadFinished } from '@/store/uploadedMediaSlice';
import { uploadFailed, uploadProgressed } from '@/store/uploadsSlice';
import { RequestError } from '@/utils/requestError';

import { selectActiveUploads } from './selectors';
import { useDraftFileCleanup } from './useDraftFileCleanup';

/** Uploads one file for as long as it is mounted. */
function FileUpload({ path, name }: Pick<DraftFile, 'path' | 'name'>): null {
  const api = useApiClient();
  const dispatch = useAppDispatch();
  const { draftFiles } = useDependencies();

  useEffect(() => {
    if (!draftFiles.hasFile(path)) {
      dispatch(uploadFailed({ path, reason: 'file_missing' }));
      return;
    }

    const controller = new AbortController();
    const { signal } = controller;
    dispatch(uploadProgressed({ path, fraction: 0 }));
    uploadMedia(api, {
      uri: draftFiles.getUri(path),
      fileName: name,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => {
        // Whole percents, so that a large file does not update the store for every chunk.
        const fraction = Math.floor((100 * bytesSent) / totalBytes) / 100;
        if (!signal.aborted && fraction > 0) dispatch(uploadProgressed({ path, fraction }));
      },
    }).then(
      (media) => {
        if (!signal.aborted) dispatch(uploadFinished({ path, mediaId: media.id }));
      },
      (error: unknown) => {
        const reason = error instanceof RequestError ? error.code : 'internal_error';
        if (!signal.aborted) dispatch(uploadFailed({ path, reason }));
      },
    );
    return () => controller.abort();
  }, [api, dispatch, draftFiles, name, path]);

  return null;
}

/** Uploads the files of drafts and Board edits on every screen, and deletes unused files. */
export function UploadRunner(): ReactElement[] {
  const files = useAppSelector(selectActiveUploads, shallowEqual);
  useDraftFileCleanup();

  return files.map(({ path, name }) => <FileUpload key={path} path={path} name={name} />);
}
