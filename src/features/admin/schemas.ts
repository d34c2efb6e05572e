import type { TFunction } from 'i18next';
import { z } from 'zod';

import { LIMITS } from '@/services/generated/constants';
import { countCharacters } from '@/utils/text';

export interface RejectionForm {
  note: string;
}

export function createRejectionSchema(t: TFunction): z.ZodType<RejectionForm, RejectionForm> {
  const max = LIMITS.reviewNoteMaxLength;

  return z.object({
    note: z
      .string()
      .trim()
      .min(1, t('admin.noteRequired'))
      .refine((note) => countCharacters(note) <= max, t('common.tooLong', { max })),
  });
}
