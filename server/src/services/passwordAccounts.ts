import { sql, type SQL } from 'drizzle-orm';

import type { AuthenticatedUser } from '../core/authenticatedUser.js';
import type { AppContext } from '../core/context.js';
import { AppError } from '../core/errors.js';
import { runTransaction } from '../db/transaction.js';
import { users, type UserRow } from '../models/users.js';
import type {
  ChangePasswordRequest,
  LogInRequest,
  ResetPasswordRequest,
  Session,
  SignUpRequest,
  SignUpResponse,
} from '../schemas/auth.js';
import { redeemEmailCode, sendEmailCode } from './emailCodes.js';
import { sendFirstVerificationCode } from './emailVerification.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { checkRateLimits, consumeRateLimits, type RateLimitCounter } from './rateLimits.js';
import { endUserSessions, signInUser } from './sessions.js';
import { createEmailTakenError, findUserByEmail, getUser, lockUser, updateUser } from './users.js';

export async function signUp(
  context: AppContext,
  { password, ...profile }: SignUpRequest,
  network: string,
): Promise<SignUpResponse> {
  await consumeRateLimits(context, [{ rule: 'signUpsPerNetwork', subject: network }]);
  const passwordHash = await hashPassword(password);

  const { user, session } = await runTransaction(context.db, async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ ...profile, passwordHash, createdAt: context.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!user) throw createEmailTakenError();
    return { user, session: await signInUser(context, user, transaction) };
  });
  return { ...session, isCodeSent: await sendFirstVerificationCode(context, user, network) };
}

/**
 * Only failures count, and they are counted after the comparison, so parallel correct attempts
 * never refuse each other. Past the limit, a correct and a wrong password get the same answer.
 */
async function checkPasswordAttempt(
  context: AppContext,
  { email, password }: LogInRequest,
  user: UserRow | undefined,
  network: string,
): Promise<boolean> {
  await consumeRateLimits(context, [{ rule: 'signInsPerNetwork', subject: network }]);
  const failureCounters: RateLimitCounter[] = [
    { rule: 'passwordFailuresPerEmailAndNetwork', subject: `${email} ${network}` },
    { rule: 'passwordFailuresPerEmail', subject: email },
  ];

  await checkRateLimits(context, failureCounters);
  const isCorrect = await verifyPassword(password, user?.passwordHash ?? null);
  if (isCorrect) await checkRateLimits(context, failureCounters);
  else await consumeRateLimits(context, failureCounters);
  return isCorrect;
}

/** A reset can replace the password while the old one is being compared. */
function hasUnchangedPassword({ id, passwordHash }: UserRow): SQL {
  return sql`${users.id} = ${id} and ${users.passwordHash} = ${passwordHash}`;
}

export async function logIn(
  context: AppContext,
  request: LogInRequest,
  network: string,
): Promise<Session> {
  const refusal = new AppError('invalid_credentials', 'body: email and password match no account');
  const user = await findUserByEmail(context.db, request.email);
  const isCorrect = await checkPasswordAttempt(context, request, user, network);
  if (!user || !isCorrect) throw refusal;

  return runTransaction(context.db, async (transaction) => {
    const lockedUser = await lockUser(transaction, hasUnchangedPassword(user));
    if (!lockedUser) throw refusal;
    return signInUser(context, lockedUser, transaction);
  });
}

export async function changePassword(
  context: AppContext,
  caller: AuthenticatedUser,
  { currentPassword, password }: ChangePasswordRequest,
  network: string,
): Promise<void> {
  const refusal = new AppError('incorrect_password', 'body.currentPassword: is incorrect');
  const user = await getUser(context.db, caller.id);
  const attempt = { email: user.email, password: currentPassword };
  if (!(await checkPasswordAttempt(context, attempt, user, network))) throw refusal;
  const passwordHash = await hashPassword(password);

  await runTransaction(context.db, async (transaction) => {
    if (!(await lockUser(transaction, hasUnchangedPassword(user)))) throw refusal;
    await updateUser(transaction, user.id, { passwordHash });
    await endUserSessions(transaction, user.id, caller.sessionId);
  });
}

export async function sendPasswordResetCode(
  context: AppContext,
  email: string,
  network: string,
): Promise<void> {
  const user = await findUserByEmail(context.db, email);
  await sendEmailCode(context, { email, user, purpose: 'reset', network });
}

export async function resetPassword(
  context: AppContext,
  { email, code, password }: ResetPasswordRequest,
  network: string,
): Promise<Session> {
  await consumeRateLimits(context, [{ rule: 'signInsPerNetwork', subject: network }]);

  return redeemEmailCode(context, { email, purpose: 'reset', code }, async (transaction, user) => {
    const updatedUser = await updateUser(transaction, user.id, {
      passwordHash: await hashPassword(password),
      emailVerified: true,
      // Whoever registered an unverified account never proved that the mailbox is theirs.
      googleSubject: user.emailVerified ? user.googleSubject : null,
    });
    await endUserSessions(transaction, user.id);
    return signInUser(context, updatedUser, transaction);
  });
}
