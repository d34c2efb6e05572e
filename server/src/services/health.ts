import { sql } from 'drizzle-orm';

import type { AppContext } from '../core/context.js';
import { AppError } from '../core/errors.js';

export async function checkHealth({ db, mediaStorage }: AppContext): Promise<void> {
  await db.execute(sql`select 1`);
  await mediaStorage.checkAvailability().catch((cause: unknown) => {
    throw new AppError('service_unavailable', 'the media storage is unavailable', { cause });
  });
}
