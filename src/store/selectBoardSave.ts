import { LIMITS } from '@/services/generated/constants';
import type { ReplaceSegmentsRequest } from '@/services/generated/schema';

import { selectBoardEdit } from './boardEditsSlice';
import type { RootState } from './createStore';
import { toSegmentInputs, type EditableSegment } from './editableSegment';
import { areSameSegments } from './segmentComparison';
import { selectMediaIdsByPath } from './uploadedMediaSlice';

interface BoardSave {
  segments: EditableSegment[];
  request: ReplaceSegmentsRequest;
}

/**
 * Returns what can be sent for the Board now, or null. A file joins a later save once it has been
 * uploaded, so a slow or failed video never holds back a corrected password.
 */
export function selectBoardSave(state: RootState, itemId: string): BoardSave | null {
  const edit = selectBoardEdit(state, itemId);
  if (!edit || edit.remote || edit.segments.length > LIMITS.segmentMaxCount) return null;

  const mediaIds = selectMediaIdsByPath(state);
  const segments = edit.segments.filter((segment) => toSegmentInputs([segment], mediaIds));
  const inputs = toSegmentInputs(segments, mediaIds);
  if (!inputs?.length || areSameSegments(segments, edit.base.segments)) return null;

  return { segments, request: { expectedVersion: edit.base.version, segments: inputs } };
}

/** Whether a save is waiting to be sent, or an earlier one to be confirmed. */
export function selectIsBoardSaveDue(state: RootState, itemId: string): boolean {
  const edit = selectBoardEdit(state, itemId);
  if (!edit || edit.remote) return false;
  return edit.sentSegments !== null || selectBoardSave(state, itemId) !== null;
}
