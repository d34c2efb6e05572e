import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useDependencies } from '@/platform/DependenciesContext';

interface PermissionSheetProps {
  permission: 'camera' | 'library';
  onClose: () => void;
}

export function PermissionSheet({ permission, onClose }: PermissionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { openSettings, reportError } = useDependencies();

  function goToSettings(): void {
    onClose();
    openSettings().catch(reportError);
  }

  return (
    <Sheet title={t(`segmentEditor.permission.${permission}Title`)} onClose={onClose}>
      <Text variant="row" color="muted" className="mb-2">
        {t(`segmentEditor.permission.${permission}Message`)}
      </Text>
      <Button icon="settings" label={t('common.openSettings')} onPress={goToSettings} />
      <Button variant="secondary" label={t('segmentEditor.permission.notNow')} onPress={onClose} />
    </Sheet>
  );
}
