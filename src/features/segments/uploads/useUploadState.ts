import { shallowEqual } from 'react-redux';

import { selectUser } from '@/store/accountSlice';
import type { RootState } from '@/store/createStore';
import { useAppSelector } from '@/store/hooks';
import { selectMediaIdsByPath } from '@/store/uploadedMediaSlice';
import type { UploadFailureReason } from '@/store/uploadsSlice';

import { selectUploadFailures } from './selectors';

export type UploadState =
  | { status: 'uploaded' | 'queued' | 'unverified' }
  | { status: 'uploading'; fraction: number }
  | { status: 'failed'; reason: UploadFailureReason };

function selectUploadState(state: RootState, path: string): UploadState {
  if (selectMediaIdsByPath(state)[path]) return { status: 'uploaded' };
  if (!selectUser(state)?.emailVerified) return { status: 'unverified' };

  const reason = selectUploadFailures(state)[path];
  if (reason) return { status: 'failed', reason };

  const fraction = state.uploads.progress[path];
  return fraction === undefined ? { status: 'queued' } : { status: 'uploading', fraction };
}

export function useUploadState(path: string): UploadState {
  return useAppSelector((state) => selectUploadState(state, path), shallowEqual);
}
