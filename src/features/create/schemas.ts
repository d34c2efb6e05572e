import type { TFunction } from 'i18next';
import { z } from 'zod';

import { LIMITS } from '@/services/generated/constants';
import type { Draft, Lifetime } from '@/store/draftsSlice';
import { createTextSchema } from '@/utils/textSchemas';

import { isValidLifetime } from './lifetime';
import { isValidPhrase } from './phraseRules';

export type DetailsValues = Pick<
  Draft,
  'title' | 'phrase' | 'lifetime' | 'listing' | 'commentsEnabled'
>;

export function createDetailsSchema(t: TFunction): z.ZodType<DetailsValues, DetailsValues> {
  return z.object({
    title: createTextSchema(t, LIMITS.titleMaxLength).min(1, t('create.details.titleRequired')),
    phrase: z.string().refine(isValidPhrase, t('errors.invalid_phrase', { limits: LIMITS })),
    lifetime: z.custom<Lifetime>().refine(isValidLifetime, t('errors.invalid_expiry')),
    listing: z.custom<DetailsValues['listing']>(),
    commentsEnabled: z.boolean(),
  });
}
