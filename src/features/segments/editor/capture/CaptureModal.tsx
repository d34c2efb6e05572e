import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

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

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('segmentEditor.camera.title')}
      onRequestClose={onClose}
    >
      <ThemeProvider scheme="dark">
        <StatusBar style="light" />
        {capture ? (
          <CaptureReview
            capture={capture}
            onUse={() => onUse(capture)}
            onRetake={() => setCapture(null)}
            onClose={onClose}
          />
        ) : (
          <Viewfinder type={type} isMuted={isMuted} onCapture={setCapture} onClose={onClose} />
        )}
      </ThemeProvider>
    </Modal>
  );
}
