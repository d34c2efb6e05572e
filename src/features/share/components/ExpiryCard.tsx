import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { formatDateTime, formatDuration } from '@/i18n/formatTime';
import { getRemainingMs } from '@/utils/serverClock';
import { useClockValue } from '@/utils/useClockValue';

export function ExpiryCard({ expiresAt }: { expiresAt: string }): ReactElement {
  const { t, i18n } = useTranslation();
  const duration = useClockValue(() => formatDuration(t, getRemainingMs(expiresAt)));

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
