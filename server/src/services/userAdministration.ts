import type { Executor } from '../db/database.js';
import type { UserRow } from '../models/users.js';
import { deleteUser } from './accountDeletion.js';
import { findUserByEmail, updateUser } from './users.js';

async function requireUserByEmail(executor: Executor, email: string): Promise<UserRow> {
  const user = await findUserByEmail(executor, email);
  if (!user) throw new Error(`No account has the email ${email}`);
  return user;
}

export async function grantAdminRole(executor: Executor, email: string): Promise<void> {
  const user = await requireUserByEmail(executor, email);
  // Anyone can register an address that is not theirs.
  if (!user.emailVerified) throw new Error(`The account ${email} has not verified its email`);
  await updateUser(executor, user.id, { role: 'admin' });
}

export async function revokeAdminRole(executor: Executor, email: string): Promise<void> {
  const user = await requireUserByEmail(executor, email);
  await updateUser(executor, user.id, { role: 'user' });
}

export async function unsuspendUser(executor: Executor, email: string): Promise<void> {
  const user = await requireUserByEmail(executor, email);
  await updateUser(executor, user.id, { suspendedAt: null });
}

export async function deleteUserByEmail(transaction: Executor, email: string): Promise<void> {
  const user = await requireUserByEmail(transaction, email);
  await deleteUser(transaction, user.id);
}
