import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { LIMITS } from '@/services/generated/constants';
import { selectBoardEdit } from '@/store/boardEditsSlice';
import { selectDraft } from '@/store/draftsSlice';
import type { EditableSegment } from '@/store/editableSegment';
import { useAppStore, useCurrentUser } from '@/store/hooks';
import { segmentFormOpened, type SegmentForm } from '@/store/segmentFormsSlice';

import { AddSegmentSection } from './AddSegmentSection';
import { createEmptyForm, toSegmentForm, type TypedSegment } from './forms/segmentForm';
import { SegmentFormSheet } from './forms/SegmentFormSheet';
import { SegmentRows } from './list/SegmentRows';
import { useStableCallback } from './useStableCallback';

// A new row takes its height in the list only after it has been measured.
const ROW_LAYOUT_DELAY_MS = 350;

interface SegmentEditorProps {
  /** Keys the half-typed form and the import: the user id for a draft, the item id for a Board. */
  editorId: string;
  segments: EditableSegment[];
  /** Called for completed changes only, never with a half-typed or empty segment. */
  onChange: (segments: EditableSegment[]) => void;
  /** Called instead of asking to delete the only segment. */
  onDeleteLastSegment?: () => void;
  header?: ReactNode;
  footer?: ReactNode;
}

/** The scrolling body of a Screen in which segments are added, edited, reordered and deleted. */
export function SegmentEditor({
  editorId,
  segments,
  onChange,
  onDeleteLastSegment,
  header,
  footer,
}: SegmentEditorProps): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const user = useCurrentUser();
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const [segmentToDelete, setSegmentToDelete] = useState<EditableSegment | null>(null);

  function openForm(form: SegmentForm): void {
    if (user) store.dispatch(segmentFormOpened({ editorId, ownerId: user.id, form }));
  }

  const editSegment = useStableCallback((segment: TypedSegment) =>
    openForm(toSegmentForm(segment)),
  );

  // An import can end after unmounting, when only the store knows the latest segments.
  const appendSegments = useStableCallback((addedSegments: EditableSegment[]) => {
    const state = store.getState();
    const unsavedWork = selectDraft(state, editorId) ?? selectBoardEdit(state, editorId);
    onChange([...(unsavedWork?.segments ?? segments), ...addedSegments]);
    // Keeps the new row and the Add buttons in view.
    setTimeout(() => scrollViewRef.current?.scrollToEnd(), ROW_LAYOUT_DELAY_MS);
  });

  const requestDeletion = useStableCallback((segment: EditableSegment) => {
    if (segments.length === 1 && onDeleteLastSegment) return onDeleteLastSegment();
    setSegmentToDelete(segment);
  });

  function deleteSegment({ id }: EditableSegment): void {
    setSegmentToDelete(null);
    onChange(segments.filter((segment) => segment.id !== id));
  }

  return (
    <>
      <ScreenScrollView ref={scrollViewRef}>
        {header}
        {segments.length > 0 && (
          <SegmentRows
            segments={segments}
            scrollViewRef={scrollViewRef}
            onChange={onChange}
            onEdit={editSegment}
            onDelete={requestDeletion}
          />
        )}
        <AddSegmentSection
          editorId={editorId}
          freeSlotCount={LIMITS.segmentMaxCount - segments.length}
          onOpenForm={(type) => openForm(createEmptyForm(type))}
          onImport={appendSegments}
        />
        {footer}
      </ScreenScrollView>
      <SegmentFormSheet
        editorId={editorId}
        segments={segments}
        onChange={onChange}
        onAppend={appendSegments}
      />
      {segmentToDelete && (
        <ConfirmSheet
          title={t(`segmentEditor.deleteTitle.${segmentToDelete.type}`)}
          message={t('segmentEditor.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteSegment(segmentToDelete)}
          onClose={() => setSegmentToDelete(null)}
        />
      )}
    </>
  );
}
