import { onlineManager } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { useBoardSaveState, useSaveBoardMutation } from '@/services/useBoards';
import {
  boardEditEnded,
  selectEditedBoardIds,
  selectHasUnsavedChanges,
} from '@/store/boardEditsSlice';
import { useAppDispatch, useAppSelector, useCurrentUser } from '@/store/hooks';
import { selectSegmentForm } from '@/store/segmentFormsSlice';
import { selectBoardSave, selectIsBoardSaveDue } from '@/store/selectBoardSave';
import { hasErrorCode, isTransientError } from '@/utils/requestError';

const RETRY_DELAY_MS = 10_000;

function BoardSaver({ itemId }: { itemId: string }): null {
  const dispatch = useAppDispatch();
  const { mutate: saveBoard } = useSaveBoardMutation(itemId);
  const { isSaving, error } = useBoardSaveState(itemId);
  const isSaveDue = useAppSelector((state) => selectIsBoardSaveDue(state, itemId));
  const requestJson = useAppSelector((state) =>
    JSON.stringify(selectBoardSave(state, itemId)?.request),
  );
  const isFinished = useAppSelector(
    (state) => !selectHasUnsavedChanges(state, itemId) && !selectSegmentForm(state, itemId),
  );
  const shouldRetry =
    isSaveDue && !isSaving && (isTransientError(error) || hasErrorCode(error, 'internal_error'));

  useEffect(() => {
    if (isSaveDue) saveBoard();
  }, [isSaveDue, requestJson, saveBoard]);

  useEffect(() => {
    if (!shouldRetry) return;
    const timer = setTimeout(() => saveBoard(), RETRY_DELAY_MS);
    const unsubscribe = onlineManager.subscribe((isOnline) => isOnline && saveBoard());
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [shouldRetry, error, saveBoard]);

  useEffect(() => {
    if (isFinished) dispatch(boardEditEnded(itemId));
  }, [isFinished, itemId, dispatch]);

  return null;
}

/** Saves the user's Board edits from any screen, so leaving the editor never strands one. */
export function BoardEditSaver(): ReactElement[] {
  const user = useCurrentUser();
  const itemIds = useAppSelector(
    (state) => (user ? selectEditedBoardIds(state, user.id) : []),
    shallowEqual,
  );

  return itemIds.map((itemId) => <BoardSaver key={itemId} itemId={itemId} />);
}
