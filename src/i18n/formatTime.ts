import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';
import type { i18n, TFunction } from 'i18next';

import { getRemainingMs, getServerTime } from '@/utils/serverClock';

/** Formats the two largest units, such as "2d 4h", rounded to the minute; under one, seconds. */
export function formatDuration(t: TFunction, durationMs: number): string {
  if (durationMs < millisecondsInMinute) {
    return t('time.seconds', { seconds: Math.ceil(durationMs / 1000) });
  }

  const totalMinutes = Math.round(durationMs / millisecondsInMinute);
  const days = Math.floor(totalMinutes / (24 * 60));
  const hours = Math.floor(totalMinutes / 60) % 24;
  const minutes = totalMinutes % 60;

  if (days > 0) return hours > 0 ? t('time.daysHours', { days, hours }) : t('time.days', { days });
  if (hours === 0) return t('time.minutes', { minutes });
  return minutes > 0 ? t('time.hoursMinutes', { hours, minutes }) : t('time.hours', { hours });
}

export function formatTimeLeft(t: TFunction, expiresAt: string): string {
  const remainingMs = getRemainingMs(expiresAt);
  if (remainingMs === 0) return t('time.expired');
  return t('time.left', { duration: formatDuration(t, remainingMs) });
}

/** Formats the largest whole unit since `timestamp`, such as "3h ago". */
export function formatTimeAgo(t: TFunction, timestamp: string): string {
  const elapsedMs = getServerTime() - Date.parse(timestamp);
  const unitMs = [millisecondsInDay, millisecondsInHour, millisecondsInMinute].find(
    (candidateMs) => candidateMs <= elapsedMs,
  );
  if (!unitMs) return t('time.justNow');
  return t('time.ago', { duration: formatDuration(t, elapsedMs - (elapsedMs % unitMs)) });
}

/** Formats a lifetime or extension preset: "24 hours", "3 days". */
export function formatPresetHours(t: TFunction, hours: number): string {
  return hours > 24
    ? t('time.dayCount', { count: hours / 24 })
    : t('time.hourCount', { count: hours });
}

/** Formats a moment in the phone's time zone. */
export function formatDateTime(
  { t, language }: i18n,
  date: Date | string | number,
  pattern: 'long' | 'short' | 'time',
): string {
  return format(date, t(`time.pattern.${pattern}`), { locale: language === 'zh' ? zhCN : enUS });
}
