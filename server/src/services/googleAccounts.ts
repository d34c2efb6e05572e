import { eq } from 'drizzle-orm';

import type { AppContext } from '../core/context.js';
import { AppError } from '../core/errors.js';
import type { GoogleIdentity } from '../core/googleVerifier.js';
import { LIMITS } from '../core/limits.js';
import { truncateCodePoints } from '../core/text.js';
import type { Executor } from '../db/database.js';
import { runTransaction } from '../db/transaction.js';
import { users, type UserRow } from '../models/users.js';
import type { GoogleLogInRequest, Session } from '../schemas/auth.js';
import { replaceAvatar } from './avatars.js';
import { sendFirstVerificationCode } from './emailVerification.js';
import { consumeRateLimits } from './rateLimits.js';
import { endUserSessions, signInUser } from './sessions.js';
import { createEmailTakenError, lockUser, updateUser } from './users.js';

function getDisplayName({ name, email }: GoogleIdentity): string {
  const fullName = name?.trim() || email.slice(0, email.indexOf('@'));
  return truncateCodePoints(fullName, LIMITS.displayNameMaxLength).trim();
}

async function verifyIdentity(context: AppContext, idToken: string): Promise<GoogleIdentity> {
  const identity = await context.googleVerifier.verifyIdToken(idToken).catch((cause: unknown) => {
    throw new AppError('service_unavailable', "Google's signing keys are unavailable", { cause });
  });
  if (!identity) throw new AppError('invalid_google_token', 'body.idToken: is invalid or expired');
  return identity;
}

async function linkUserByEmail(transaction: Executor, identity: GoogleIdentity): Promise<UserRow> {
  const user = await lockUser(transaction, eq(users.email, identity.email));
  if (!user || !identity.isEmailAuthoritative) throw createEmailTakenError();

  if (user.emailVerified) {
    // An organization can give an address to a new person, who then has another subject.
    if (user.googleSubject !== null && user.googleSubject !== identity.subject)
      throw createEmailTakenError();
    return updateUser(transaction, user.id, { googleSubject: identity.subject });
  }

  // Anyone could have registered this address, so nothing that they set may survive.
  await endUserSessions(transaction, user.id);
  await replaceAvatar(transaction, user.id, null);
  return updateUser(transaction, user.id, {
    googleSubject: identity.subject,
    emailVerified: true,
    passwordHash: null,
    displayName: getDisplayName(identity),
  });
}

export async function logInWithGoogle(
  context: AppContext,
  { idToken, language }: GoogleLogInRequest,
  network: string,
): Promise<Session> {
  await consumeRateLimits(context, [{ rule: 'signInsPerNetwork', subject: network }]);
  const identity = await verifyIdentity(context, idToken);

  const [newUser] = await context.db
    .insert(users)
    .values({
      email: identity.email,
      // Google checks another provider's address only once, and its owner may have changed since.
      emailVerified: identity.isEmailAuthoritative,
      googleSubject: identity.subject,
      displayName: getDisplayName(identity),
      language,
      createdAt: context.clock.now(),
    })
    .onConflictDoNothing()
    .returning();
  if (newUser && !newUser.emailVerified) await sendFirstVerificationCode(context, newUser, network);

  return runTransaction(context.db, async (transaction) => {
    const user =
      (await lockUser(transaction, eq(users.googleSubject, identity.subject))) ??
      (await linkUserByEmail(transaction, identity));
    return signInUser(context, user, transaction);
  });
}
