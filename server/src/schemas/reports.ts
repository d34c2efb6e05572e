import { z } from 'zod';

import { REPORT_REASONS } from '../core/enums.js';
import { LIMITS } from '../core/limits.js';
import { createTextSchema, deviceIdHeader, itemTokenHeader, uuidSchema } from './common.js';
import { defineContract } from './contract.js';

export const reportReasonSchema = z.enum(REPORT_REASONS).meta({ id: 'ReportReason' });

const createReportRequestSchema = z
  .object({
    itemId: uuidSchema,
    commentId: uuidSchema.optional(),
    reason: reportReasonSchema,
    text: createTextSchema({ minLength: 0, maxLength: LIMITS.reportTextMaxLength }).optional(),
  })
  .meta({ id: 'CreateReportRequest' });
export type CreateReportRequest = z.infer<typeof createReportRequestSchema>;

export const reportContracts = {
  createReport: defineContract({
    summary: 'Report an item or one of its comments; a duplicate returns the first report',
    method: 'post',
    path: '/reports',
    auth: 'optional',
    headers: z.object({ ...itemTokenHeader, ...deviceIdHeader }),
    body: createReportRequestSchema,
    status: 201,
    response: z.object({ id: uuidSchema }).meta({ id: 'CreatedReport' }),
    errors: ['not_found', 'rate_limited'],
  }),
};
