import { and, eq, isNull, sql } from 'drizzle-orm';

import type { AppContext } from '../core/context.js';
import { computeKeyedHash } from '../core/keyedHash.js';
import { items } from '../models/items.js';
import { reports } from '../models/reports.js';
import type { CreateReportRequest } from '../schemas/reports.js';
import { createCommentNotFoundError, findComment } from './comments.js';
import {
  createItemNotFoundError,
  requireReadableItem,
  type ItemCredentials,
} from './itemAccess.js';
import { consumeRateLimits } from './rateLimits.js';

interface Reporter extends ItemCredentials {
  deviceId: string | undefined;
  network: string;
}

/** A duplicate returns the id of the first report. */
export async function createReport(
  context: AppContext,
  { itemId, commentId, reason, text }: CreateReportRequest,
  reporter: Reporter,
): Promise<{ id: string }> {
  await requireReadableItem(context, itemId, reporter);
  if (commentId && (await findComment(context.db, commentId))?.itemId !== itemId)
    throw createCommentNotFoundError();

  const reporterId = reporter.deviceId ?? reporter.user?.id ?? reporter.network;
  await consumeRateLimits(context, [
    { rule: 'reportsPerReporter', subject: reporterId },
    { rule: 'reportsPerNetwork', subject: reporter.network },
  ]);

  // Hashed with the item, so that stored reports do not link what one person has opened.
  const reporterKey = computeKeyedHash(context.config, 'reporter', itemId, reporterId);
  const details = { reason, text: text || null, resolved: false, createdAt: context.clock.now() };
  const editedAt = context.db
    .select({ value: items.updatedAt })
    .from(items)
    .where(eq(items.id, itemId));
  await context.db
    .insert(reports)
    .values({ itemId, commentId, reporterKey, ...details })
    .onConflictDoUpdate({
      target: [reports.itemId, reports.reporterKey, reports.commentId],
      set: details,
      // A dismissal does not cover what a Board's owner wrote after the report.
      setWhere: sql`${reports.resolved} and ${reports.createdAt} < ${editedAt}`,
    });

  const [report] = await context.db
    .select({ id: reports.id })
    .from(reports)
    .where(
      and(
        eq(reports.itemId, itemId),
        eq(reports.reporterKey, reporterKey),
        commentId ? eq(reports.commentId, commentId) : isNull(reports.commentId),
      ),
    );
  if (!report) throw createItemNotFoundError();
  return report;
}
