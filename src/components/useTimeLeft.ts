import { millisecondsInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { formatTimeLeft } from '@/i18n/formatTime';
import { getRemainingMs } from '@/utils/serverClock';
import { useClockValue } from '@/utils/useClockValue';

/** A running countdown. Call it in a leaf component, so that a tick re-renders nothing else. */
export function useTimeLeft(expiresAt: string): { label: string; isExpiringSoon: boolean } {
  const { t } = useTranslation();
  const label = useClockValue(() => formatTimeLeft(t, expiresAt));

  return { label, isExpiringSoon: getRemainingMs(expiresAt) < millisecondsInHour };
}
