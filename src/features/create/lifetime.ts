import { millisecondsInHour } from 'date-fns/constants';

import { LIMITS } from '@/services/generated/constants';
import type { Lifetime } from '@/store/draftsSlice';
import { getServerTime } from '@/utils/serverClock';

function getDateInHours(hours: number): Date {
  return new Date(getServerTime() + hours * millisecondsInHour);
}

/** Returns when an item with `lifetime` would expire if it were published now. */
export function getExpiryDate(lifetime: Lifetime): Date {
  return 'expiresAt' in lifetime
    ? new Date(lifetime.expiresAt)
    : getDateInHours(lifetime.lifetimeHours);
}

export function getExpiryBounds(): { minimumDate: Date; maximumDate: Date } {
  return {
    minimumDate: getDateInHours(LIMITS.lifetimeMinHours),
    maximumDate: getDateInHours(LIMITS.lifetimeMaxHours),
  };
}

export function isValidLifetime(lifetime: Lifetime): boolean {
  if (!('expiresAt' in lifetime)) return true;
  const { minimumDate, maximumDate } = getExpiryBounds();
  const expiryDate = getExpiryDate(lifetime);
  return expiryDate >= minimumDate && expiryDate <= maximumDate;
}
