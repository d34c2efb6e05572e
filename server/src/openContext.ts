import type { AppContext } from './core/context.js';
import { createDatabase } from './db/database.js';
import { ItemChangeListener } from './db/itemChangeListener.js';

export interface ContextOptions extends Omit<AppContext, 'db' | 'itemChangeListener'> {
  databaseUrl: string;
  databasePoolSize?: number;
}

/** Connects to a migrated database. */
export async function openContext({
  databaseUrl,
  databasePoolSize,
  ...dependencies
}: ContextOptions): Promise<AppContext> {
  const itemChangeListener = new ItemChangeListener(databaseUrl, dependencies.logger);
  await itemChangeListener.connect();
  const db = createDatabase(databaseUrl, dependencies.logger, databasePoolSize);
  return { ...dependencies, db, itemChangeListener };
}

export async function closeContext({ db, itemChangeListener }: AppContext): Promise<void> {
  await itemChangeListener.close();
  await db.$client.end();
}
