import type { ReactElement } from 'react';

import { Badge } from './Badge';
import { useTimeLeft } from './useTimeLeft';

export function TimeLeftBadge({ expiresAt }: { expiresAt: string }): ReactElement {
  const { label, isExpiringSoon } = useTimeLeft(expiresAt);
  return <Badge icon="schedule" label={label} color={isExpiringSoon ? 'warning' : 'muted'} />;
}
