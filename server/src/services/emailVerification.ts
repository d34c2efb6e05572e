import type { AppContext } from '../core/context.js';
import type { UserRow } from '../models/users.js';
import type { User } from '../schemas/me.js';
import { redeemEmailCode, sendEmailCode } from './emailCodes.js';
import { getUser, toUser, updateUser } from './users.js';

export async function sendVerificationCode(
  context: AppContext,
  userId: string,
  network: string,
): Promise<void> {
  const user = await getUser(context.db, userId);
  if (user.emailVerified) return;
  await sendEmailCode(context, { email: user.email, user, purpose: 'verify', network });
}

/** Returns whether the code was sent. The new account exists either way and can ask again. */
export async function sendFirstVerificationCode(
  context: AppContext,
  user: UserRow,
  network: string,
): Promise<boolean> {
  try {
    await sendEmailCode(context, { email: user.email, user, purpose: 'verify', network });
    return true;
  } catch (err) {
    context.logger.error({ err }, 'Sending the first verification code failed');
    return false;
  }
}

/** Succeeds for an account that is already verified, so a retry after a lost response does too. */
export async function checkVerificationCode(
  context: AppContext,
  userId: string,
  code: string,
): Promise<User> {
  const user = await getUser(context.db, userId);
  if (user.emailVerified) return toUser(user);

  try {
    return await redeemEmailCode(
      context,
      { email: user.email, purpose: 'verify', code },
      async (transaction) => toUser(await updateUser(transaction, userId, { emailVerified: true })),
    );
  } catch (error) {
    // A parallel request can use up the code while this one waits for the user's lock.
    const currentUser = await getUser(context.db, userId);
    if (currentUser.emailVerified) return toUser(currentUser);
    throw error;
  }
}
