import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import type { AuthenticatedUser } from '../core/authenticatedUser.js';
import type { AppContext } from '../core/context.js';
import { AppError } from '../core/errors.js';
import type { Executor } from '../db/database.js';
import { runTransaction } from '../db/transaction.js';
import { comments } from '../models/comments.js';
import { authorColumns, users } from '../models/users.js';
import type { Comment } from '../schemas/comments.js';
import type { Page } from '../schemas/common.js';
import { findItemSummary, requireReadableItem, type ItemCredentials } from './itemAccess.js';
import { lockItem, lockReadableItem } from './itemLocks.js';
import { buildKeysetClauses, buildPage } from './pagination.js';
import { consumeRateLimits } from './rateLimits.js';
import { lockActiveUser } from './users.js';

type CommentRow = typeof comments.$inferSelect;

interface NewComment {
  itemId: string;
  text: string;
  idempotencyKey: string | undefined;
}

/** Selects the argument of `toComment` from `comments` joined to its author in `users`. */
export const commentColumns = {
  id: comments.id,
  text: comments.text,
  author: authorColumns,
  createdAt: comments.createdAt,
};

export function toComment(record: Omit<Comment, 'createdAt'> & { createdAt: Date }): Comment {
  const { id, displayName, avatarUrl } = record.author;
  return {
    id: record.id,
    text: record.text,
    author: { id, displayName, avatarUrl },
    createdAt: record.createdAt.toISOString(),
  };
}

export function createCommentNotFoundError(): AppError {
  return new AppError('not_found', 'no comment matches the request');
}

export async function findComment(
  executor: Executor,
  commentId: string,
): Promise<CommentRow | undefined> {
  const [comment] = await executor.select().from(comments).where(eq(comments.id, commentId));
  return comment;
}

export async function listComments(
  context: AppContext,
  itemId: string,
  credentials: ItemCredentials,
  cursor: string | undefined,
): Promise<Page<Comment>> {
  await requireReadableItem(context, itemId, credentials);
  const { where, orderBy, limit } = buildKeysetClauses(
    { timeColumn: comments.createdAt, idColumn: comments.id, direction: 'desc' },
    cursor,
  );
  const records = await context.db
    .select(commentColumns)
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(and(eq(comments.itemId, itemId), where))
    .orderBy(...orderBy)
    .limit(limit);
  return buildPage(records, ({ id, createdAt }) => ({ id, time: createdAt }), toComment);
}

export function createComment(
  context: AppContext,
  comment: NewComment,
  credentials: ItemCredentials & { user: AuthenticatedUser },
): Promise<Comment> {
  const author = credentials.user;

  return runTransaction(context.db, async (transaction) => {
    await lockActiveUser(transaction, author.id);
    const item = await lockReadableItem(context, comment.itemId, credentials, transaction);
    if (!item.commentsEnabled)
      throw new AppError('comments_disabled', 'the owner turned comments off for this item');

    // A repeated key updates nothing and returns the first comment.
    const id = randomUUID();
    const [row] = await transaction
      .insert(comments)
      .values({ ...comment, id, authorId: author.id, createdAt: context.clock.now() })
      .onConflictDoUpdate({
        target: [comments.authorId, comments.idempotencyKey],
        set: { authorId: author.id },
        setWhere: eq(comments.itemId, item.id),
      })
      .returning();
    if (!row)
      throw new AppError('invalid_request', 'headers.idempotency-key: was used for another item');

    if (row.id === id)
      await consumeRateLimits(
        context,
        [{ rule: 'commentsPerUser', subject: author.id }],
        transaction,
      );
    return toComment({ ...row, author });
  });
}

export async function deleteComment(
  context: AppContext,
  commentId: string,
  user: AuthenticatedUser,
): Promise<void> {
  const comment = await findComment(context.db, commentId);
  const item = comment && (await findItemSummary(context, comment.itemId));
  if (!comment || !item) throw createCommentNotFoundError();
  const isAllowed =
    user.id === comment.authorId || user.id === item.ownerId || user.role === 'admin';
  if (!isAllowed) throw createCommentNotFoundError();

  await runTransaction(context.db, async (transaction) => {
    await lockItem(transaction, comment.itemId);
    await transaction.delete(comments).where(eq(comments.id, commentId));
  });
}
