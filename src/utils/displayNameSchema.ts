import type { TFunction } from 'i18next';
import { z } from 'zod';

import { LIMITS } from '@/services/generated/constants';

import { countCharacters } from './text';

export function createDisplayNameSchema(t: TFunction): z.ZodString {
  const max = LIMITS.displayNameMaxLength;
  return z
    .string()
    .trim()
    .min(1, t('auth.nameRequired'))
    .refine((name) => countCharacters(name) <= max, t('common.tooLong', { max }));
}
