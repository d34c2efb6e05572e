import { randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { and, eq } from 'drizzle-orm';

import type { AppContext } from '../core/context.js';
import { AppError } from '../core/errors.js';
import { computeKeyedHash } from '../core/keyedHash.js';
import { LIMITS } from '../core/limits.js';
import type { Executor } from '../db/database.js';
import { runTransaction } from '../db/transaction.js';
import { emailCodes, users, type CodePurpose, type UserRow } from '../models/users.js';
import { renderCodeMail } from './mailTemplates.js';
import {
  checkRateLimits,
  consumeRateLimits,
  refundRateLimits,
  type RateLimitCounter,
} from './rateLimits.js';
import { lockUser } from './users.js';

interface CodeRequest {
  email: string;
  /** Undefined for an unknown email, which is limited in the same way but gets no mail. */
  user: UserRow | undefined;
  purpose: CodePurpose;
  network: string;
}

interface CodeAttempt {
  email: string;
  purpose: CodePurpose;
  code: string;
}

function generateCode(): string {
  return String(randomInt(10 ** LIMITS.codeLength)).padStart(LIMITS.codeLength, '0');
}

function hashCode(context: AppContext, userId: string, code: string): string {
  return computeKeyedHash(context.config, 'emailCode', userId, code);
}

/** Replaces the previous code of `purpose`. When sending fails, that code stays valid. */
export async function sendEmailCode(
  context: AppContext,
  { email, user, purpose, network }: CodeRequest,
): Promise<void> {
  const recipientCounters: RateLimitCounter[] = [
    { rule: 'codeResends', subject: `${purpose} ${user?.id ?? email}` },
    { rule: 'mailsPerEmail', subject: email },
  ];
  await consumeRateLimits(context, [
    { rule: 'mailsPerNetwork', subject: network },
    ...recipientCounters,
  ]);
  if (!user) return;

  const code = generateCode();
  try {
    await context.mailer.sendMail(
      renderCodeMail({ to: email, language: user.language, purpose, code }),
    );
  } catch (cause) {
    await refundRateLimits(context, recipientCounters);
    throw new AppError('mail_unavailable', 'the mail server did not accept the message', { cause });
  }

  const createdAt = context.clock.now();
  const values = {
    codeHash: hashCode(context, user.id, code),
    attemptCount: 0,
    createdAt,
    expiresAt: addMinutes(createdAt, LIMITS.codeLifetimeMinutes),
  };
  await context.db
    .insert(emailCodes)
    .values({ userId: user.id, purpose, ...values })
    .onConflictDoUpdate({ target: [emailCodes.userId, emailCodes.purpose], set: values });
}

/**
 * Uses up a correct code and runs `onRedeem` in the same transaction. The user's row lock makes
 * parallel attempts run one at a time, so the attempt limits are exact.
 */
export async function redeemEmailCode<Result extends object>(
  context: AppContext,
  { email, purpose, code }: CodeAttempt,
  onRedeem: (transaction: Executor, user: UserRow) => Promise<Result>,
): Promise<Result> {
  const failureCounters: RateLimitCounter[] = [{ rule: 'codeFailuresPerEmail', subject: email }];

  const result = await runTransaction(context.db, async (transaction) => {
    const user = await lockUser(transaction, eq(users.email, email));
    if (!user) throw createCodeExpiredError();
    await checkRateLimits(context, failureCounters, transaction);

    const isCodeRow = and(eq(emailCodes.userId, user.id), eq(emailCodes.purpose, purpose));
    const [row] = await transaction.select().from(emailCodes).where(isCodeRow).for('update');
    if (!row || row.expiresAt <= context.clock.now() || row.attemptCount >= LIMITS.codeMaxAttempts)
      throw createCodeExpiredError();

    if (row.codeHash === hashCode(context, user.id, code)) {
      await transaction.delete(emailCodes).where(isCodeRow);
      return onRedeem(transaction, user);
    }

    await transaction
      .update(emailCodes)
      .set({ attemptCount: row.attemptCount + 1 })
      .where(isCodeRow);
    await consumeRateLimits(context, failureCounters, transaction);
    // Throwing here would roll the failed attempt back.
    return null;
  });

  if (!result) throw new AppError('invalid_code', 'body.code: does not match the mailed code');
  return result;
}

function createCodeExpiredError(): AppError {
  return new AppError(
    'code_expired',
    `body.code: no code is active; a code ends after one use, ${LIMITS.codeLifetimeMinutes} minutes or ${LIMITS.codeMaxAttempts} attempts`,
  );
}
