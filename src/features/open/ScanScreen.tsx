import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useDependencies } from '@/platform/DependenciesContext';
import { navigateBack } from '@/utils/navigation';
import { useCameraAccess } from '@/utils/useCameraAccess';

import { CodeScanner } from './components/CodeScanner';
import { submitPendingPhrase } from './pendingPhrase';

function openScannedPhrase(phrase: string): void {
  navigateBack();
  submitPendingPhrase(phrase);
}

function ScanContent(): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useDependencies();
  const cameraAccess = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const typeButton = (
    <Button
      variant="secondary"
      icon="keyboard"
      label={t('open.typeInstead')}
      onPress={navigateBack}
    />
  );

  if (cameraAccess === 'denied') {
    return (
      <EmptyState
        icon="no-photography"
        title={t('open.cameraDeniedTitle')}
        message={t('open.cameraDeniedMessage')}
      >
        <Button label={t('common.openSettings')} onPress={openSettings} />
        {typeButton}
      </EmptyState>
    );
  }

  if (hasCameraFailed) {
    return (
      <EmptyState
        icon="videocam-off"
        color="danger"
        title={t('open.cameraFailedTitle')}
        message={t('open.cameraFailedMessage')}
      >
        <Button label={t('common.retry')} onPress={() => setHasCameraFailed(false)} />
        {typeButton}
      </EmptyState>
    );
  }

  return (
    <>
      <CodeScanner
        isActive={cameraAccess === 'granted'}
        onPhrase={openScannedPhrase}
        onError={() => setHasCameraFailed(true)}
      />
      {typeButton}
    </>
  );
}

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <NavigationBar title={t('open.scan')} />
      <ScreenScrollView>
        <ScanContent />
      </ScreenScrollView>
    </Screen>
  );
}
