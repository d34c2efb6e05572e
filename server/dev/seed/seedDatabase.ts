import { existsSync } from 'node:fs';

import { eq } from 'drizzle-orm';

import type { AppContext } from '../../src/core/context.js';
import { items } from '../../src/models/items.js';
import { media } from '../../src/models/media.js';
import { hashPhrase, normalizePhrase } from '../../src/services/phrases.js';
import { CHINESE_LISTINGS } from './content/chineseListings.js';
import { ENGLISH_LISTINGS } from './content/englishListings.js';
import { MODERATION_ITEMS } from './content/moderationItems.js';
import { UNLISTED_ITEMS } from './content/unlistedItems.js';
import { publishSeedItem } from './publishSeedItem.js';
import { seedUsers } from './seedUsers.js';

export { SEED_PHRASE } from './content/unlistedItems.js';

const SEED_ITEMS = [
  ...UNLISTED_ITEMS,
  ...ENGLISH_LISTINGS,
  ...CHINESE_LISTINGS,
  ...MODERATION_ITEMS,
];

/** Deletes the item with `phrase` unless it is live and complete, and returns whether one remains. */
async function keepItemIfUsable(
  { db, config, clock, mediaStorage }: AppContext,
  phrase: string,
): Promise<boolean> {
  const hasPhrase = eq(items.phraseHash, hashPhrase(config.phraseKey, normalizePhrase(phrase)));
  const rows = await db
    .select({ status: items.status, expiresAt: items.expiresAt, publicId: media.publicId })
    .from(items)
    .leftJoin(media, eq(media.itemId, items.id))
    .where(hasPhrase);
  // The development media directory is temporary, so a reboot can empty it.
  const isUsable = rows.every(
    ({ status, expiresAt, publicId }) =>
      status === 'live' &&
      expiresAt > clock.now() &&
      (!publicId || existsSync(mediaStorage.getFilePath(publicId, 'full'))),
  );
  if (!isUsable) await db.delete(items).where(hasPhrase);
  return isUsable && rows.length > 0;
}

/** Adds the test logins and sample items that are missing or have expired. */
export async function seedDatabase(context: AppContext): Promise<void> {
  const users = await seedUsers(context);
  await Promise.all(
    SEED_ITEMS.map(async (item) => {
      if (!(await keepItemIfUsable(context, item.phrase)))
        await publishSeedItem(context, users, item);
    }),
  );
}
