import type { AppContext } from '../core/context.js';
import type { UpdateMeRequest, User } from '../schemas/me.js';
import { getUser, toUser, updateUser } from './users.js';

export async function getProfile(context: AppContext, userId: string): Promise<User> {
  return toUser(await getUser(context.db, userId));
}

export async function updateProfile(
  context: AppContext,
  userId: string,
  changes: UpdateMeRequest,
): Promise<User> {
  if (Object.keys(changes).length === 0) return getProfile(context, userId);
  return toUser(await updateUser(context.db, userId, changes));
}
