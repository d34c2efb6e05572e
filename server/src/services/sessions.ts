import { randomUUID, webcrypto } from 'node:crypto';

import { addHours } from 'date-fns/addHours';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

import type { AuthenticatedUser } from '../core/authenticatedUser.js';
import type { AppConfig, AppContext } from '../core/context.js';
import { AppError } from '../core/errors.js';
import { LIMITS } from '../core/limits.js';
import { memoizeByObject } from '../core/memoize.js';
import type { Executor } from '../db/database.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { authorColumns, sessions, users, type UserRow } from '../models/users.js';
import type { Session } from '../schemas/auth.js';
import { toUser } from './users.js';

const ALGORITHM = 'HS256';
const CLAIMS_CACHE_SIZE = 5000;

interface TokenClaims {
  sid: string;
  exp: number;
}

// jose verifies on the thread pool, behind image and password work. Only the signature check is
// cached: the expiry and the session are checked on every request.
const getClaimsCache = memoizeByObject(
  (_config: AppConfig) => new LRUCache<string, TokenClaims>({ max: CLAIMS_CACHE_SIZE }),
);

// jose imports a raw key again on every call.
const getSigningKey = memoizeByObject(({ jwtKey }: AppConfig) =>
  webcrypto.subtle.importKey('raw', Buffer.from(jwtKey), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]),
);

const getSessionUserQuery = definePreparedQuery('find_session_user', (executor) =>
  executor
    .select({
      ...authorColumns,
      sessionId: sessions.id,
      role: users.role,
      emailVerified: users.emailVerified,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.id, sql.placeholder('sessionId')), isNull(users.suspendedAt))),
);

/** Returns the session's token. */
export async function createSession(
  context: Pick<AppContext, 'db' | 'clock' | 'config'>,
  user: Pick<UserRow, 'id' | 'role'>,
  executor: Executor = context.db,
): Promise<string> {
  const id = randomUUID();
  const createdAt = context.clock.now();
  const expiresAt = addHours(createdAt, LIMITS.sessionLifetimeHours);
  await executor.insert(sessions).values({ id, userId: user.id, createdAt, expiresAt });
  return new SignJWT({ sid: id, role: user.role })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(user.id)
    .setExpirationTime(expiresAt)
    .sign(await getSigningKey(context.config));
}

/** The caller must hold the row lock of `user`, so that a reset or a suspension cannot interleave. */
export async function signInUser(
  context: AppContext,
  user: UserRow,
  transaction: Executor,
): Promise<Session> {
  if (user.suspendedAt) throw new AppError('account_suspended', 'an admin suspended this account');
  return { token: await createSession(context, user, transaction), user: toUser(user) };
}

export async function endSession(context: AppContext, sessionId: string): Promise<void> {
  await context.db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function endUserSessions(
  executor: Executor,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  const isOtherSession = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
  await executor.delete(sessions).where(and(eq(sessions.userId, userId), isOtherSession));
}

async function verifyToken(
  { config, clock }: AppContext,
  token: string,
): Promise<TokenClaims | null> {
  const cachedClaims = getClaimsCache(config).get(token);
  if (cachedClaims) return cachedClaims.exp * 1000 > clock.now().getTime() ? cachedClaims : null;

  const verified = await jwtVerify<TokenClaims>(token, await getSigningKey(config), {
    algorithms: [ALGORITHM],
    currentDate: clock.now(),
  }).catch(() => null);
  if (verified) getClaimsCache(config).set(token, verified.payload);
  return verified?.payload ?? null;
}

/** Returns null for an invalid, expired or revoked token. The token's `role` claim is ignored. */
export async function findSessionUser(
  context: AppContext,
  token: string,
): Promise<AuthenticatedUser | null> {
  const claims = await verifyToken(context, token);
  if (!claims) return null;
  const [user] = await getSessionUserQuery(context.db).execute({ sessionId: claims.sid });
  return user ?? null;
}
