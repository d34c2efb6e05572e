import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns/addHours';

import { generateRandomToken } from '../../src/core/randomToken.js';
import { items } from '../../src/models/items.js';
import { listings } from '../../src/models/listings.js';
import { users } from '../../src/models/users.js';
import { getPhraseHint, hashPhrase, normalizePhrase } from '../../src/services/phrases.js';
import { createSession } from '../../src/services/sessions.js';
import type { TestServer } from './testServer.js';

/** Inserts a verified user with a session; `token` is its bearer token. */
export async function insertUser(
  server: TestServer,
  overrides: Partial<typeof users.$inferInsert> = {},
) {
  const [user] = await server.db
    .insert(users)
    .values({
      email: `${randomUUID()}@example.com`,
      emailVerified: true,
      displayName: 'Ann',
      createdAt: server.clock.now(),
      ...overrides,
    })
    .returning();
  return { ...user, token: await createSession(server.context, user) };
}

export type TestUser = Awaited<ReturnType<typeof insertUser>>;

type ItemTimes = Partial<Record<'createdAt' | 'originalCreatedAt' | 'expiresAt', string | Date>>;

interface ItemOverrides
  extends Partial<Omit<typeof items.$inferInsert, keyof ItemTimes>>, ItemTimes {
  owner?: TestUser;
  phrase?: string;
}

async function insertItem(
  server: TestServer,
  overrides: ItemOverrides & Pick<typeof items.$inferInsert, 'kind'>,
) {
  const { owner = await insertUser(server), phrase = randomUUID(), ...columns } = overrides;
  const createdAt = new Date(columns.createdAt ?? columns.originalCreatedAt ?? server.clock.now());
  const [item] = await server.db
    .insert(items)
    .values({
      ownerId: owner.id,
      title: 'Trip notes',
      phraseHash: hashPhrase(server.context.config.phraseKey, normalizePhrase(phrase)),
      phraseHint: getPhraseHint(normalizePhrase(phrase)),
      itemToken: generateRandomToken(),
      segments: [{ id: randomUUID(), position: 0, type: 'text', text: 'Hello' }],
      updatedAt: createdAt,
      ...columns,
      createdAt,
      originalCreatedAt: new Date(columns.originalCreatedAt ?? createdAt),
      expiresAt: new Date(columns.expiresAt ?? addHours(server.clock.now(), 24)),
    })
    .returning();
  return { owner, item: { ...item, phrase } };
}

/** Inserts a live Post with one text segment that expires in 24 hours. */
export async function insertPost(server: TestServer, overrides: ItemOverrides = {}) {
  const { owner, item } = await insertItem(server, { ...overrides, kind: 'post' });
  return { owner, post: item };
}

export async function insertBoard(server: TestServer, overrides: ItemOverrides = {}) {
  const { owner, item } = await insertItem(server, { ...overrides, kind: 'board' });
  return { owner, board: item };
}

/** Inserts a listing, pending unless `overrides` has a state. */
export async function insertListing(
  server: TestServer,
  itemId: string,
  overrides: Partial<typeof listings.$inferInsert> = {},
) {
  const now = server.clock.now();
  const reviewedAt = (overrides.state ?? 'pending') === 'pending' ? null : now;
  const [listing] = await server.db
    .insert(listings)
    .values({
      itemId,
      category: 'travel',
      language: 'en',
      requestedAt: now,
      reviewedAt,
      ...overrides,
    })
    .returning();
  return listing;
}
