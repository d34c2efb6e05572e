import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/components/Toast';
import { LIMITS } from '@/services/generated/constants';
import type { EditableSegment } from '@/store/editableSegment';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { segmentFormClosed, selectSegmentForm } from '@/store/segmentFormsSlice';

import { useStableCallback } from '../useStableCallback';
import { hasUnsavedInput, type TypedSegment } from './segmentForm';
import { SegmentFormFields } from './SegmentFormFields';

interface SegmentFormSheetProps {
  editorId: string;
  segments: EditableSegment[];
  onChange: (segments: EditableSegment[]) => void;
  onAppend: (segments: EditableSegment[]) => void;
}

/** Shows the editor's open form, including one that was open when the app was last closed. */
export function SegmentFormSheet({
  editorId,
  segments,
  onChange,
  onAppend,
}: SegmentFormSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { showError } = useToast();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  // A sheet renders above the navigator, where it would cover a screen that opens on top.
  const isFocused = useIsFocused();
  const type = useAppSelector((state) => selectSegmentForm(state, editorId)?.type);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function closeForm(): void {
    Keyboard.dismiss();
    setIsConfirmingDiscard(false);
    dispatch(segmentFormClosed(editorId));
  }

  function isFormChanged(): boolean {
    const form = selectSegmentForm(store.getState(), editorId);
    const savedSegment = segments.find(({ id }) => id === form?.id);
    return form !== undefined && hasUnsavedInput(form, savedSegment);
  }

  const saveSegment = useStableCallback((segment: TypedSegment) => {
    const isNew = !segments.some(({ id }) => id === segment.id);
    // Another phone can fill a Board while the form is open.
    if (isNew && segments.length >= LIMITS.segmentMaxCount) {
      return showError(t('segmentEditor.full', { max: LIMITS.segmentMaxCount }));
    }

    if (isNew) {
      onAppend([segment]);
    } else if (isFormChanged()) {
      onChange(segments.map((other) => (other.id === segment.id ? segment : other)));
    }
    closeForm();
  });

  if (!type || !isFocused) return null;

  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        title={t('segmentEditor.discard.title')}
        message={t('segmentEditor.discard.message')}
        confirmLabel={t('segmentEditor.discard.confirm')}
        onConfirm={closeForm}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );
  }

  return (
    <Sheet
      title={t(`segmentEditor.type.${type}`)}
      isFullHeight={type !== 'youtube'}
      onClose={() => (isFormChanged() ? setIsConfirmingDiscard(true) : closeForm())}
    >
      <SegmentFormFields editorId={editorId} onSubmit={saveSegment} />
    </Sheet>
  );
}
