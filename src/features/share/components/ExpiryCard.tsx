import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { formatDateTime, formatDuration, formatPresetHours } from '@/i18n/formatTime';
import { getRemainingMs } from '@/utils/serverClock';
import { useClockValue } from '@/utils/useClockValue';

/** Spells out a whole number of days or hours, which is what a new item's preset leaves. */
function formatRemainingTime(t: TFunction, remainingMs: number): string {
  const unitMs = remainingMs > millisecondsInDay ? millisecondsInHour : millisecondsInMinute;
  const hours = (Math.round(remainingMs / unitMs) * unitMs) / millisecondsInHour;
  const isWhole = hours > 0 && Number.isInteger(hours > 24 ? hours / 24 : hours);
  return isWhole ? formatPresetHours(t, hours) : formatDuration(t, remainingMs);
}

export function ExpiryCard({ expiresAt }: { expiresAt: string }): ReactElement {
  const { t, i18n } = useTranslation();
  const duration = useClockValue(() => formatRemainingTime(t, getRemainingMs(expiresAt)));

  return (
    <Card>
      <ListRow
        icon="schedule"
        color="muted"
        title={t('share.disappearsIn', { duration })}
        subtitle={formatDateTime(i18n, expiresAt, 'long')}
      />
    </Card>
  );
}
