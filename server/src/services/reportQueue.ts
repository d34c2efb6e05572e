import { and, count, desc, eq, inArray, isNotNull, not, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { AppContext } from '../core/context.js';
import type { Executor } from '../db/database.js';
import { comments } from '../models/comments.js';
import { items } from '../models/items.js';
import { reports } from '../models/reports.js';
import { authorColumns, users } from '../models/users.js';
import type { Report, ReportGroup } from '../schemas/admin.js';
import type { Comment } from '../schemas/comments.js';
import type { Page } from '../schemas/common.js';
import { commentColumns, toComment } from './comments.js';
import { isItemLive } from './itemRecords.js';
import { buildKeysetClauses, buildPage } from './pagination.js';

const RECENT_REPORT_COUNT = 5;
const REPORTED_COMMENT_COUNT = 10;

type ReasonCount = Pick<Report, 'reason'> & { itemId: string; reportCount: number };

// Each query below covers a whole page. Its lateral subquery runs once for each row of `items`.
const isOpenReportOfItem = and(eq(reports.itemId, items.id), not(reports.resolved));

function countReasons(executor: Executor, itemIds: string[]): Promise<ReasonCount[]> {
  return executor
    .select({ itemId: reports.itemId, reason: reports.reason, reportCount: count() })
    .from(reports)
    .where(and(inArray(reports.itemId, itemIds), not(reports.resolved)))
    .groupBy(reports.itemId, reports.reason);
}

async function listRecentReports(
  executor: Executor,
  itemIds: string[],
): Promise<{ itemId: string; report: Report }[]> {
  const recent = executor
    .select()
    .from(reports)
    .where(isOpenReportOfItem)
    .orderBy(desc(reports.createdAt), desc(reports.id))
    .limit(RECENT_REPORT_COUNT)
    .as('recent');
  const { itemId, id, reason, text, commentId, createdAt } = recent;
  const rows = await executor
    .select({ itemId, id, reason, text, commentId, createdAt })
    .from(items)
    .crossJoinLateral(recent)
    .where(inArray(items.id, itemIds))
    .orderBy(desc(createdAt), desc(id));
  return rows.map(({ itemId, createdAt, ...report }) => ({
    itemId,
    report: { ...report, createdAt: createdAt.toISOString() },
  }));
}

async function listReportedComments(
  executor: Executor,
  itemIds: string[],
): Promise<{ itemId: string; comment: Comment }[]> {
  const reported = executor
    .select({ commentId: reports.commentId })
    .from(reports)
    .where(and(isOpenReportOfItem, isNotNull(reports.commentId)))
    .groupBy(reports.commentId)
    .orderBy(desc(count()), reports.commentId)
    .limit(REPORTED_COMMENT_COUNT)
    .as('reported');
  const rows = await executor
    .select({ ...commentColumns, itemId: items.id })
    .from(items)
    .crossJoinLateral(reported)
    .innerJoin(comments, eq(comments.id, reported.commentId))
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(inArray(items.id, itemIds))
    .orderBy(desc(comments.createdAt), desc(comments.id));
  return rows.map((row) => ({ itemId: row.itemId, comment: toComment(row) }));
}

/** An item's oldest open report stands for its group, so later reports do not move the group. */
function isOldestOpenReport(executor: Executor): SQL {
  const siblings = alias(reports, 'siblings');
  // With the comparison outside the subquery, PostgreSQL expects few matches and sorts every report.
  const isOldest = executor
    .select({ isOldest: sql`${eq(siblings.id, reports.id)}` })
    .from(siblings)
    .where(and(eq(siblings.itemId, reports.itemId), not(siblings.resolved)))
    .orderBy(siblings.createdAt, siblings.id)
    .limit(1);
  return sql`${isOldest}`;
}

export async function listReportGroups(
  { db, clock }: AppContext,
  cursor: string | undefined,
): Promise<Page<ReportGroup>> {
  const { where, orderBy, limit } = buildKeysetClauses(
    { timeColumn: reports.createdAt, idColumn: reports.id, direction: 'asc' },
    cursor,
  );
  const groups = await db
    .select({
      position: { time: reports.createdAt, id: reports.id },
      itemId: items.id,
      kind: items.kind,
      title: items.title,
      author: authorColumns,
      expiresAt: items.expiresAt,
    })
    .from(reports)
    .innerJoin(items, eq(items.id, reports.itemId))
    .innerJoin(users, eq(users.id, items.ownerId))
    .where(and(not(reports.resolved), isOldestOpenReport(db), isItemLive(clock.now()), where))
    .orderBy(...orderBy)
    .limit(limit);

  const itemIds = groups.map(({ itemId }) => itemId);
  const [allReasonCounts, allReports, allComments] = await Promise.all([
    countReasons(db, itemIds),
    listRecentReports(db, itemIds),
    listReportedComments(db, itemIds),
  ]);

  return buildPage(
    groups,
    ({ position }) => position,
    ({ position, expiresAt, ...group }) => {
      const isInGroup = ({ itemId }: { itemId: string }): boolean => itemId === group.itemId;
      const reasonCounts = { spam: 0, abuse: 0, illegal: 0, other: 0 };
      for (const { reason, reportCount } of allReasonCounts.filter(isInGroup))
        reasonCounts[reason] = reportCount;
      const recentReports = allReports.filter(isInGroup).map(({ report }) => report);
      return {
        ...group,
        expiresAt: expiresAt.toISOString(),
        reportCount: Object.values(reasonCounts).reduce((sum, value) => sum + value),
        reasonCounts,
        lastReportedAt: recentReports[0]?.createdAt ?? position.time.toISOString(),
        recentReports,
        reportedComments: allComments.filter(isInGroup).map(({ comment }) => comment),
      };
    },
  );
}
