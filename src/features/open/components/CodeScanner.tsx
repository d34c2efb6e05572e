import { CameraView, type BarcodeScanningResult } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InlineMessage } from '@/components/InlineMessage';
import { playSuccessHaptic } from '@/utils/haptics';
import { parseItemLink } from '@/utils/itemLink';

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

interface CodeScannerProps {
  /** False until the camera permission is granted. */
  isActive: boolean;
  onPhrase: (phrase: string) => void;
  onError: () => void;
}

export function CodeScanner({ isActive, onPhrase, onError }: CodeScannerProps): ReactElement {
  const { t } = useTranslation();
  const [isCodeUnknown, setIsCodeUnknown] = useState(false);
  // The camera reports a code for every frame that holds it.
  const hasScannedRef = useRef(false);

  function handleScan({ data }: BarcodeScanningResult): void {
    if (hasScannedRef.current) return;
    const phrase = parseItemLink(data);
    setIsCodeUnknown(phrase === null);
    if (phrase === null) return;

    hasScannedRef.current = true;
    playSuccessHaptic();
    onPhrase(phrase);
  }

  return (
    <>
      <View className="min-h-[260px] grow items-center justify-center overflow-hidden rounded-card bg-black">
        {isActive && (
          <CameraView
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={handleScan}
            onMountError={onError}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View className="h-[220px] w-[220px]">
          {CORNER_CLASSES.map((cornerClasses) => (
            <View
              key={cornerClasses}
              className={`absolute h-12 w-12 border-white ${cornerClasses}`}
            />
          ))}
        </View>
      </View>
      {isCodeUnknown ? (
        <InlineMessage color="danger" message={t('open.scanUnknownCode')} />
      ) : (
        <InlineMessage icon="qr-code-2" message={t('open.scanHint')} />
      )}
    </>
  );
}
