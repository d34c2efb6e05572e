import { and, eq, isNull, type SQL } from 'drizzle-orm';

import { AppError } from '../core/errors.js';
import type { Executor } from '../db/database.js';
import { users, type UserRow } from '../models/users.js';
import type { User } from '../schemas/me.js';

export function toUser(row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    emailVerified: row.emailVerified,
    displayName: row.displayName,
    avatarUrl: row.avatarUrl,
    role: row.role,
    language: row.language,
    hasPassword: row.passwordHash !== null,
    createdAt: row.createdAt.toISOString(),
  };
}

/** An account can end between the authentication of a request and its next query. */
function requireUser(row: UserRow | undefined): UserRow {
  if (!row)
    throw new AppError('unauthorized', 'the account was deleted or suspended during the request');
  return row;
}

export async function getUser(executor: Executor, userId: string): Promise<UserRow> {
  const [row] = await executor.select().from(users).where(eq(users.id, userId));
  return requireUser(row);
}

export async function findUserByEmail(
  executor: Executor,
  email: string,
): Promise<UserRow | undefined> {
  const [row] = await executor.select().from(users).where(eq(users.email, email));
  return row;
}

/** Serializes everything that checks or changes one user's credentials until `transaction` ends. */
export async function lockUser(
  transaction: Executor,
  condition: SQL,
): Promise<UserRow | undefined> {
  const [row] = await transaction.select().from(users).where(condition).for('no key update');
  return row;
}

/**
 * Holds off a suspension or deletion until `transaction` ends, and throws when one came after the
 * request was authenticated. Content inserted afterwards cannot escape either.
 */
export async function lockActiveUser(transaction: Executor, userId: string): Promise<void> {
  const [row] = await transaction
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.suspendedAt)))
    .for('key share');
  requireUser(row);
}

export async function updateUser(
  executor: Executor,
  userId: string,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  const [row] = await executor.update(users).set(changes).where(eq(users.id, userId)).returning();
  return requireUser(row);
}

export function createEmailTakenError(): AppError {
  return new AppError('email_taken', 'email: belongs to another account');
}
