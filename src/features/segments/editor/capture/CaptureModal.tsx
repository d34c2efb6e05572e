import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { SheetProvider } from '@/components/SheetProvider';
import { ThemeProvider } from '@/components/Theme';

import { CaptureReview } from './CaptureReview';
import type { Capture, CaptureType } from './useCapture';
import { Viewfinder } from './Viewfinder';

interface CaptureModalProps {
  type: CaptureType;
  isMuted: boolean;
  onUse: (capture: Capture) => void;
  onClose: () => void;
}

/** The full-screen camera, then a look at the result. The caller has the permissions already. */
export function CaptureModal({ type, isMuted, onUse, onClose }: CaptureModalProps): ReactElement {
  const { t } = useTranslation();
  const [capture, setCapture] = useState<Capture | null>(null);
  const [recordingStartTime, setRecordingStartTime] = useState<number | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (!capture && recordingStartTime === null) return onClose();
    // Android's back button reaches the Modal, never the sheet inside it, so it closes the sheet.
    setIsConfirmingDiscard(!isConfirmingDiscard);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('segmentEditor.camera.title')}
      onRequestClose={requestClose}
    >
      {/* A Modal is a window of its own, above the app's gesture root and sheets. */}
      <GestureHandlerRootView>
        <ThemeProvider scheme="dark">
          <StatusBar style="light" />
          <SheetProvider>
            {capture ? (
              <CaptureReview
                capture={capture}
                onUse={() => onUse(capture)}
                onRetake={() => setCapture(null)}
                onClose={requestClose}
              />
            ) : (
              <Viewfinder
                type={type}
                isMuted={isMuted}
                recordingStartTime={recordingStartTime}
                onRecordingChange={setRecordingStartTime}
                onCapture={setCapture}
                onClose={requestClose}
              />
            )}
            {isConfirmingDiscard && (
              <ConfirmSheet
                title={t(`segmentEditor.camera.discardTitle.${type}`)}
                message={t('segmentEditor.camera.discardMessage')}
                confirmLabel={t('segmentEditor.discard.confirm')}
                onConfirm={onClose}
                onClose={() => setIsConfirmingDiscard(false)}
              />
            )}
          </SheetProvider>
        </ThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
