import { useUploadSummary } from '@/features/segments/uploads/useUploadSummary';
import { LIMITS } from '@/services/generated/constants';
import { useBoardSaveState } from '@/services/useBoards';
import { selectBoardEdit, selectHasUnsavedChanges } from '@/store/boardEditsSlice';
import type { EditableSegment } from '@/store/editableSegment';
import { useAppSelector } from '@/store/hooks';
import { selectIsBoardSaveDue } from '@/store/selectBoardSave';

export type SaveStatus =
  'saved' | 'saving' | 'failed' | 'conflict' | 'tooManySegments' | 'uploading' | 'uploadFailed';

export function useSaveStatus(itemId: string, segments: EditableSegment[]): SaveStatus {
  const hasUnsavedChanges = useAppSelector((state) => selectHasUnsavedChanges(state, itemId));
  const hasConflict = useAppSelector((state) => !!selectBoardEdit(state, itemId)?.remote);
  const isSaveDue = useAppSelector((state) => selectIsBoardSaveDue(state, itemId));
  const { isSaving, error } = useBoardSaveState(itemId);
  const { failedCount } = useUploadSummary(segments);

  if (!hasUnsavedChanges) return 'saved';
  if (hasConflict) return 'conflict';
  if (segments.length > LIMITS.segmentMaxCount) return 'tooManySegments';
  if (isSaveDue) return error && !isSaving ? 'failed' : 'saving';
  return failedCount > 0 ? 'uploadFailed' : 'uploading';
}
