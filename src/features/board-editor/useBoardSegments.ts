import { useCallback, useEffect, useMemo } from 'react';

import type { Item } from '@/services/generated/schema';
import { boardEditStarted, boardSegmentsChanged, selectBoardEdit } from '@/store/boardEditsSlice';
import { toEditableSegment, type EditableSegment } from '@/store/editableSegment';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSegmentForm } from '@/store/segmentFormsSlice';

interface BoardSegments {
  /** The pending edit, else the server's segments. Undefined while the phone has neither. */
  segments: EditableSegment[] | undefined;
  changeSegments: (segments: EditableSegment[]) => void;
}

export function useBoardSegments(itemId: string, board: Item | undefined): BoardSegments {
  const dispatch = useAppDispatch();
  const editedSegments = useAppSelector((state) => selectBoardEdit(state, itemId)?.segments);
  const isFormOpen = useAppSelector((state) => selectSegmentForm(state, itemId) !== undefined);
  const savedSegments = useMemo(() => board?.segments.map(toEditableSegment), [board?.segments]);

  // An open form holds a copy of its segment. Fixing the base version now turns a change that
  // arrives from another phone meanwhile into a conflict, instead of letting the form overwrite it.
  useEffect(() => {
    if (isFormOpen && board && !editedSegments) dispatch(boardEditStarted(board));
  }, [isFormOpen, board, editedSegments, dispatch]);

  const changeSegments = useCallback(
    (segments: EditableSegment[]) => {
      if (board) dispatch(boardEditStarted(board));
      dispatch(boardSegmentsChanged({ itemId, segments }));
    },
    [board, itemId, dispatch],
  );

  return { segments: editedSegments ?? savedSegments, changeSegments };
}
