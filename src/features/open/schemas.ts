import type { TFunction } from 'i18next';
import { z } from 'zod';

import { LIMITS } from '@/services/generated/constants';
import { parseItemLink } from '@/utils/itemLink';
import { normalizePhrase } from '@/utils/phrase';
import { createMaxLengthCheck } from '@/utils/textSchemas';

export interface OpenFormValues {
  phrase: string;
}

/** Gives the normalized phrase, also of a pasted `sayso://` link. */
export function createOpenSchema(t: TFunction): z.ZodType<OpenFormValues, OpenFormValues> {
  return z.object({
    phrase: z
      .string()
      .overwrite((text) => normalizePhrase(parseItemLink(text) ?? text))
      .min(1, t('open.phraseRequired'))
      .check(createMaxLengthCheck(t, LIMITS.phraseAbsoluteMaxLength)),
  });
}
