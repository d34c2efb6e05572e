import type { TFunction } from 'i18next';
import { z } from 'zod';

import { LIMITS } from '@/services/generated/constants';
import type { ReportReason } from '@/services/generated/schema';
import { createTextSchema } from '@/utils/textSchemas';

export const REPORT_REASONS = ['spam', 'abuse', 'illegal', 'other'] satisfies ReportReason[];

export interface ReportFormValues {
  reason: ReportReason;
  text: string;
}

export interface CommentFormValues {
  text: string;
}

export function createReportSchema(t: TFunction): z.ZodType<ReportFormValues, ReportFormValues> {
  return z.object({
    reason: z.enum(REPORT_REASONS, t('interaction.reasonRequired')),
    text: createTextSchema(t, LIMITS.reportTextMaxLength),
  });
}

export function createCommentSchema(t: TFunction): z.ZodType<CommentFormValues, CommentFormValues> {
  return z.object({
    text: createTextSchema(t, LIMITS.commentMaxLength).min(1, t('interaction.commentRequired')),
  });
}
