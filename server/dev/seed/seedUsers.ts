import { eq } from 'drizzle-orm';

import type { AppContext } from '../../src/core/context.js';
import { users, type UserRow } from '../../src/models/users.js';
import { hashPassword } from '../../src/services/passwords.js';
import { TEST_LOGINS, type TestLogin } from '../testLogins.js';
import type { LoginName } from './seedItem.js';

export type SeedUsers = Record<LoginName, UserRow>;

async function findOrInsertUser(
  { db, clock }: AppContext,
  { password, ...login }: TestLogin,
): Promise<UserRow | undefined> {
  const [existingUser] = await db.select().from(users).where(eq(users.email, login.email));
  if (existingUser) return existingUser;
  const passwordHash = await hashPassword(password);
  const [user] = await db
    .insert(users)
    .values({ ...login, passwordHash, createdAt: clock.now() })
    .returning();
  return user;
}

export async function seedUsers(context: AppContext): Promise<SeedUsers> {
  const entries = Object.entries(TEST_LOGINS).map(async ([name, login]) => [
    name,
    await findOrInsertUser(context, login),
  ]);
  return Object.fromEntries(await Promise.all(entries)) as SeedUsers;
}
