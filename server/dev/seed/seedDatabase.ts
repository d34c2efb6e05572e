import type { AppContext } from '../../src/core/context.js';
import { users } from '../../src/models/users.js';
import { hashPassword } from '../../src/services/passwords.js';
import { publishItem } from '../../src/services/publishing.js';
import { TEST_LOGINS } from '../testLogins.js';

export const SEED_PHRASE = 'blue river seven';

export async function seedDatabase(context: AppContext): Promise<void> {
  for (const { password, ...login } of Object.values(TEST_LOGINS)) {
    const passwordHash = await hashPassword(password);
    const [user] = await context.db
      .insert(users)
      .values({ ...login, passwordHash, createdAt: context.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!user || login.email !== TEST_LOGINS.creator.email) continue;
    await publishItem(context, {
      user,
      client: { network: 'seed', deviceId: undefined },
      request: {
        kind: 'post',
        title: 'Welcome to Sayso',
        phrase: SEED_PHRASE,
        lifetimeHours: 168,
        segments: [{ type: 'text', text: 'You opened this with its key-phrase.' }],
      },
    });
  }
}
