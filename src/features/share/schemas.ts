import type { TFunction } from 'i18next';
import { z } from 'zod';

import { LIMITS } from '@/services/generated/constants';
import { createTextSchema } from '@/utils/textSchemas';

export interface PhraseFormValues {
  phrase: string;
}

export function createPhraseSchema(t: TFunction): z.ZodType<PhraseFormValues, PhraseFormValues> {
  return z.object({
    phrase: createTextSchema(t, LIMITS.phraseAbsoluteMaxLength).min(1, t('share.verify.required')),
  });
}
