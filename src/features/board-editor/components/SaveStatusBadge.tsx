import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Badge } from '@/components/Badge';
import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/tokens';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

import type { SaveStatus } from '../useSaveStatus';

const APPEARANCE: Record<SaveStatus, { icon: IconName; color: ColorName }> = {
  saved: { icon: 'cloud-done', color: 'success' },
  saving: { icon: 'cloud-sync', color: 'muted' },
  uploading: { icon: 'cloud-upload', color: 'muted' },
  failed: { icon: 'cloud-off', color: 'warning' },
  conflict: { icon: 'sync-problem', color: 'warning' },
  tooManySegments: { icon: 'error-outline', color: 'danger' },
  uploadFailed: { icon: 'error-outline', color: 'danger' },
};

export function SaveStatusBadge({ status }: { status: SaveStatus }): ReactElement {
  const { t } = useTranslation();
  const label = t(`boardEditor.status.${status}`);
  const previousStatusRef = useRef(status);

  useEffect(() => {
    if (status === previousStatusRef.current) return;
    previousStatusRef.current = status;

    if (status === 'conflict') playErrorHaptic();
    if (status === 'saved') {
      playSuccessHaptic();
      AccessibilityInfo.announceForAccessibility(label);
    }
  }, [status, label]);

  return <Badge {...APPEARANCE[status]} label={label} />;
}
