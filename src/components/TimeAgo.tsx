import { useTranslation } from 'react-i18next';

import { formatTimeAgo } from '@/i18n/formatTime';
import { useClockValue } from '@/utils/useClockValue';

/** Renders a running "3h ago" as a string, inside a Text. */
export function TimeAgo({ timestamp }: { timestamp: string }): string {
  const { t } = useTranslation();
  return useClockValue(() => formatTimeAgo(t, timestamp));
}
