import type { AppContext } from '../core/context.js';
import { fingerprints } from '../models/fingerprints.js';
import { hashPhrase } from './phrases.js';

// Uppercase, so that it equals no normalized phrase.
const PHRASE_KEY_PROBE = 'FINGERPRINT';

/** Rejects a phrase key or a media directory other than the first instance's: both lose content. */
export async function verifyFingerprints({ db, config, mediaStorage }: AppContext): Promise<void> {
  const actualValues: Record<string, string> = {
    PHRASE_KEY: hashPhrase(config.phraseKey, PHRASE_KEY_PROBE).toString('hex'),
    MEDIA_DIRECTORY: mediaStorage.storageId,
  };
  const rows = Object.entries(actualValues).map(([name, value]) => ({ name, value }));
  await db.insert(fingerprints).values(rows).onConflictDoNothing();

  for (const { name, value } of await db.select().from(fingerprints)) {
    if (actualValues[name] !== value) {
      throw new Error(`${name} is not the one that this database was first started with`);
    }
  }
}
