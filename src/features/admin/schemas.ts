import type { TFunction } from 'i18next';
import { z } from 'zod';

import { LIMITS } from '@/services/generated/constants';
import { createTextSchema } from '@/utils/textSchemas';

export interface RejectionForm {
  note: string;
}

export function createRejectionSchema(t: TFunction): z.ZodType<RejectionForm, RejectionForm> {
  return z.object({
    note: createTextSchema(t, LIMITS.reviewNoteMaxLength).min(1, t('admin.noteRequired')),
  });
}
