import type { TFunction } from 'i18next';
import { z } from 'zod';

/** zod counts code points, as the server's length limits do. */
export function createMaxLengthCheck(t: TFunction, max: number): z.core.$ZodCheckMaxLength {
  return z.maxLength(max, t('common.tooLong', { max }));
}

/** Trimmed text of at most `max` characters. */
export function createTextSchema(t: TFunction, max: number): z.ZodString {
  return z.string().trim().check(createMaxLengthCheck(t, max));
}
