import { randomUUID } from 'node:crypto';

import { comments } from '../../src/models/comments.js';
import { reports } from '../../src/models/reports.js';
import { buildListingCard } from '../../src/services/listingCards.js';
import { insertListing, insertPost, insertUser } from './factories.js';
import { createClient } from './requests.js';

export async function createAdminClient(server) {
  return createClient(server, await insertUser(server, { role: 'admin' }));
}

/** Returns a client of a new verified user who holds the token of `item`. */
export async function createRecipientClient(server, item, userOverrides = {}) {
  const user = await insertUser(server, userOverrides);
  return createClient(server, user).set('X-Item-Token', item.itemToken);
}

export async function insertListedPost(server, postOverrides = {}, listingOverrides = {}) {
  const { owner, post } = await insertPost(server, postOverrides);
  const card = await buildListingCard(server.db, post.id);
  await insertListing(server, post.id, { ...card, state: 'approved', ...listingOverrides });
  return { owner, post };
}

export async function insertComment(server, itemId, overrides = {}) {
  const { author = await insertUser(server), ...columns } = overrides;
  const [comment] = await server.db
    .insert(comments)
    .values({
      itemId,
      authorId: author.id,
      text: 'Nice',
      createdAt: server.clock.now(),
      ...columns,
    })
    .returning();
  return { author, comment };
}

export async function insertReports(server, itemId, { count = 1, ...columns } = {}) {
  const rows = Array.from({ length: count }, () => ({
    itemId,
    reporterKey: randomUUID(),
    reason: 'spam',
    createdAt: server.clock.now(),
    ...columns,
  }));
  await server.db.insert(reports).values(rows);
}

/** Follows `nextCursor` to the end and returns the `items` of each page. */
export async function fetchAllPages(client, path) {
  const pages = [];
  let cursor;
  do {
    const { body } = await client.get(path).query({ cursor }).expect(200);
    pages.push(body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return pages;
}
