import type { Request } from 'express';

import type { AuthenticatedUser } from '../core/authenticatedUser.js';
import type { AppContext } from '../core/context.js';
import { AppError } from '../core/errors.js';
import type { AuthLevel } from '../schemas/contract.js';
import { findSessionUser } from '../services/sessions.js';

export async function authenticateRequest(
  context: AppContext,
  request: Request,
  level: AuthLevel,
): Promise<AuthenticatedUser | null> {
  if (level === 'none') return null;
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  const user = token ? await findSessionUser(context, token) : null;
  if (level === 'optional') return user;

  if (!user)
    throw new AppError(
      'unauthorized',
      'headers.authorization: must hold the token of an active session',
    );
  if (level === 'verified' && !user.emailVerified)
    throw new AppError('email_not_verified', 'this route requires a verified email');
  if (level === 'admin' && user.role !== 'admin')
    throw new AppError('forbidden', 'this route requires the admin role');
  return user;
}
