import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Item } from '@/services/generated/schema';

import { addUnsavedWorkCleanup } from './addUnsavedWorkCleanup';
import { toEditableSegment, type EditableSegment } from './editableSegment';
import { itemReceived } from './itemActions';
import { areSameSegments, isSameSegment } from './segmentComparison';

interface BoardSnapshot {
  version: number;
  segments: EditableSegment[];
}

export interface BoardEdit {
  ownerId: string;
  /** The Board as the user has edited it. */
  segments: EditableSegment[];
  /** The server's version that `segments` derives from. */
  base: BoardSnapshot;
  /** A newer version that another phone saved. Nothing is sent until the user has decided. */
  remote: BoardSnapshot | null;
  /** A save that may have reached the server although no response has arrived. */
  sentSegments: EditableSegment[] | null;
}

type SegmentsAction<Segments> = PayloadAction<{ itemId: string; segments: Segments }>;

function createSnapshot({ version, segments }: Item): BoardSnapshot {
  return { version, segments: segments.map(toEditableSegment) };
}

function rebaseEdit(edit: BoardEdit, base: BoardSnapshot, segments: EditableSegment[]): void {
  // The server's copy of a segment has its media and title, and lets a local file be deleted.
  edit.segments = segments.map(
    (segment) => base.segments.find((saved) => isSameSegment(saved, segment)) ?? segment,
  );
  edit.base = base;
  edit.remote = null;
  edit.sentSegments = null;
}

const initialState: Record<string, BoardEdit> = {};

/** Edits that the server has not confirmed, by item id. They outlive the session and a restart. */
export const boardEditsSlice = createSlice({
  name: 'boardEdits',
  initialState,
  reducers: {
    boardEditStarted: (state, { payload: board }: PayloadAction<Item>) => {
      const base = createSnapshot(board);
      state[board.id] ??= {
        ownerId: board.author.id,
        segments: base.segments,
        base,
        remote: null,
        sentSegments: null,
      };
    },
    boardSegmentsChanged: (state, { payload }: SegmentsAction<EditableSegment[]>) => {
      const edit = state[payload.itemId];
      if (edit) edit.segments = payload.segments;
    },
    sentSegmentsChanged: (state, { payload }: SegmentsAction<EditableSegment[] | null>) => {
      const edit = state[payload.itemId];
      if (edit) edit.sentSegments = payload.segments;
    },
    /** `segments` is the merge of the edit with its `remote` version. */
    boardEditMerged: (state, { payload }: SegmentsAction<EditableSegment[]>) => {
      const edit = state[payload.itemId];
      if (edit?.remote) rebaseEdit(edit, edit.remote, payload.segments);
    },
    /** The edit was saved in full or discarded. The payload is the item id. */
    boardEditEnded: (state, { payload: itemId }: PayloadAction<string>) => {
      delete state[itemId];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(itemReceived, (state, { payload: item }) => {
      const edit = state[item.id];
      if (!edit || item.version <= (edit.remote ?? edit.base).version) return;

      const received = createSnapshot(item);
      const hasOnlyOwnChanges = [edit.sentSegments, edit.base.segments, edit.segments].some(
        (segments) => segments && areSameSegments(segments, received.segments),
      );
      if (hasOnlyOwnChanges) {
        rebaseEdit(edit, received, edit.segments);
      } else {
        edit.remote = received;
      }
    });
    addUnsavedWorkCleanup(builder);
  },
  selectors: {
    selectBoardEdit: (state, itemId: string) => state[itemId],
    selectEditedBoardIds: (state, ownerId: string) =>
      Object.keys(state).filter((itemId) => state[itemId]?.ownerId === ownerId),
    selectHasUnsavedChanges: (state, itemId: string) => {
      const edit = state[itemId];
      if (!edit) return false;
      return edit.sentSegments !== null || !areSameSegments(edit.segments, edit.base.segments);
    },
  },
});

export const {
  boardEditStarted,
  boardSegmentsChanged,
  sentSegmentsChanged,
  boardEditMerged,
  boardEditEnded,
} = boardEditsSlice.actions;
export const { selectBoardEdit, selectEditedBoardIds, selectHasUnsavedChanges } =
  boardEditsSlice.selectors;
