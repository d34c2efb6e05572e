import type { TFunction } from 'i18next';
import { z } from 'zod';

import { LIMITS } from '@/services/generated/constants';
import type { Draft, Lifetime } from '@/store/draftsSlice';
import { countCharacters } from '@/utils/text';

import { isValidLifetime } from './lifetime';
import { isValidPhrase } from './phraseRules';

export type DetailsValues = Pick<
  Draft,
  'title' | 'phrase' | 'lifetime' | 'listing' | 'commentsEnabled'
>;

export function createDetailsSchema(t: TFunction): z.ZodType<DetailsValues, DetailsValues> {
  const max = LIMITS.titleMaxLength;

  return z.object({
    title: z
      .string()
      .trim()
      .min(1, t('create.details.titleRequired'))
      .refine((title) => countCharacters(title) <= max, t('common.tooLong', { max })),
    phrase: z.string().refine(isValidPhrase, t('errors.invalid_phrase', { limits: LIMITS })),
    lifetime: z.custom<Lifetime>().refine(isValidLifetime, t('errors.invalid_expiry')),
    listing: z.custom<DetailsValues['listing']>(),
    commentsEnabled: z.boolean(),
  });
}
