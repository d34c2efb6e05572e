import { useEffect, useRef } from 'react';
import { shallowEqual } from 'react-redux';

import { useDependencies } from '@/platform/DependenciesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { draftFileDeleted } from '@/store/uploadedMediaSlice';

import { selectReferencedPaths } from './selectors';

/** Deletes the files that no draft and no Board edit refers to. */
export function useDraftFileCleanup(): void {
  const dispatch = useAppDispatch();
  const { draftFiles, reportError } = useDependencies();
  const referencedPaths = useAppSelector(selectReferencedPaths, shallowEqual);
  const previousPathsRef = useRef<string[]>(null);

  useEffect(() => {
    // Only the first run lists the directory: later, a file there may be about to get its segment.
    const candidatePaths = previousPathsRef.current ?? draftFiles.listPaths();
    previousPathsRef.current = referencedPaths;

    for (const path of candidatePaths) {
      if (referencedPaths.includes(path)) continue;
      dispatch(draftFileDeleted(path));
      draftFiles.deleteFile(path).catch(reportError);
    }
  }, [dispatch, draftFiles, referencedPaths, reportError]);
}
