import { Camera } from 'expo-camera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useDependencies } from '@/platform/DependenciesContext';
import type { FileSegment, SegmentType } from '@/store/editableSegment';
import { fileRefusalsDismissed, selectFileImport } from '@/store/fileImportsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { SegmentForm } from '@/store/segmentFormsSlice';

import { AddSegmentGrid } from './AddSegmentGrid';
import { CaptureModal } from './capture/CaptureModal';
import type { Capture, CaptureType } from './capture/useCapture';
import { MediaSourceSheet } from './MediaSourceSheet';
import { PermissionSheet } from './PermissionSheet';
import { useFileImport } from './useFileImport';

type Overlay =
  | { name: 'source'; type: CaptureType }
  | { name: 'camera'; type: CaptureType; isMuted: boolean }
  | { name: 'permission'; permission: 'camera' | 'library' };

interface AddSegmentSectionProps {
  editorId: string;
  freeSlotCount: number;
  onOpenForm: (type: SegmentForm['type']) => void;
  onImport: (segments: FileSegment[]) => void;
}

/** The six Add buttons, and the pickers, camera and permission notices that they lead to. */
export function AddSegmentSection({
  editorId,
  freeSlotCount,
  onOpenForm,
  onImport,
}: AddSegmentSectionProps): ReactElement {
  const { t } = useTranslation();
  const { mediaPicker } = useDependencies();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const dispatch = useAppDispatch();
  const fileImport = useAppSelector((state) => selectFileImport(state, editorId));
  const busyType = fileImport?.isRunning ? fileImport.type : null;
  const refusals = fileImport?.refusals ?? [];
  const importFiles = useFileImport({
    editorId,
    freeSlotCount,
    onImport,
    onPermissionDenied: () => setOverlay({ name: 'permission', permission: 'library' }),
  });

  function clearRefusals(): void {
    dispatch(fileRefusalsDismissed(editorId));
  }

  function closeOverlay(): void {
    setOverlay(null);
  }

  function addSegment(type: SegmentType): void {
    clearRefusals();
    if (type === 'pdf') {
      void importFiles(type, () => mediaPicker.pickPdf());
    } else if (type === 'photo' || type === 'video') {
      setOverlay({ name: 'source', type });
    } else {
      onOpenForm(type);
    }
  }

  function openLibrary(type: CaptureType): void {
    closeOverlay();
    void importFiles(type, () =>
      type === 'photo'
        ? mediaPicker.pickPhotos(freeSlotCount)
        : mediaPicker.pickVideos(freeSlotCount),
    );
  }

  async function openCamera(type: CaptureType): Promise<void> {
    closeOverlay();
    if (!(await Camera.requestCameraPermissionsAsync()).granted) {
      return setOverlay({ name: 'permission', permission: 'camera' });
    }
    const isMuted = type === 'photo' || !(await Camera.requestMicrophonePermissionsAsync()).granted;
    setOverlay({ name: 'camera', type, isMuted });
  }

  function importCapture(capture: Capture): void {
    closeOverlay();
    void importFiles(capture.type, async () => {
      const file = await (capture.type === 'photo'
        ? mediaPicker.prepareCapturedPhoto(capture.photo)
        : mediaPicker.prepareCapturedVideo(capture.video));
      return { status: 'picked', files: [file] };
    });
  }

  return (
    <>
      {refusals.length > 0 && (
        <Banner
          icon="error-outline"
          color="danger"
          message={refusals.join('\n')}
          action={{ label: t('segmentEditor.refusal.dismiss'), onPress: clearRefusals }}
        />
      )}
      <AddSegmentGrid isFull={freeSlotCount <= 0} busyType={busyType} onAdd={addSegment} />
      {overlay?.name === 'source' && (
        <MediaSourceSheet
          type={overlay.type}
          onChooseLibrary={() => openLibrary(overlay.type)}
          onChooseCamera={() => void openCamera(overlay.type)}
          onClose={closeOverlay}
        />
      )}
      {overlay?.name === 'permission' && (
        <PermissionSheet permission={overlay.permission} onClose={closeOverlay} />
      )}
      {overlay?.name === 'camera' && (
        <CaptureModal
          type={overlay.type}
          isMuted={overlay.isMuted}
          onUse={importCapture}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
