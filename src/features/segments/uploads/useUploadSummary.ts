import { listFiles, type EditableSegment } from '@/store/editableSegment';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectMediaIdsByPath } from '@/store/uploadedMediaSlice';
import { uploadsRetried } from '@/store/uploadsSlice';

import { selectUploadFailures } from './selectors';

export interface UploadSummary {
  /** Uploads that are running or waiting to start. */
  pendingCount: number;
  /** Uploads that failed or were cancelled. */
  failedCount: number;
  retryFailed: () => void;
}

export function useUploadSummary(segments: EditableSegment[]): UploadSummary {
  const dispatch = useAppDispatch();
  const mediaIds = useAppSelector(selectMediaIdsByPath);
  const failures = useAppSelector(selectUploadFailures);
  const outstandingPaths = listFiles(segments)
    .map(({ path }) => path)
    .filter((path) => !mediaIds[path]);
  const failedPaths = outstandingPaths.filter((path) => failures[path]);

  return {
    pendingCount: outstandingPaths.length - failedPaths.length,
    failedCount: failedPaths.length,
    retryFailed: () => dispatch(uploadsRetried(failedPaths)),
  };
}
