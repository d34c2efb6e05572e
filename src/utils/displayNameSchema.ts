import type { TFunction } from 'i18next';
import type { z } from 'zod';

import { LIMITS } from '@/services/generated/constants';

import { createTextSchema } from './textSchemas';

export function createDisplayNameSchema(t: TFunction): z.ZodString {
  return createTextSchema(t, LIMITS.displayNameMaxLength).min(1, t('auth.nameRequired'));
}
