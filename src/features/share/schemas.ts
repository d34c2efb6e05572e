import type { TFunction } from 'i18next';
import { z } from 'zod';

import { LIMITS } from '@/services/generated/constants';
import { countCharacters } from '@/utils/text';

export interface PhraseFormValues {
  phrase: string;
}

export function createPhraseSchema(t: TFunction): z.ZodType<PhraseFormValues, PhraseFormValues> {
  return z.object({
    phrase: z
      .string()
      .trim()
      .min(1, t('share.verify.required'))
      .refine(
        (phrase) => countCharacters(phrase) <= LIMITS.phraseAbsoluteMaxLength,
        t('common.tooLong', { max: LIMITS.phraseAbsoluteMaxLength }),
      ),
  });
}
