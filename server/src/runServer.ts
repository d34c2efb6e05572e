import type { Express } from 'express';

import type { AppContext } from './core/context.js';
import { LIMITS } from './core/limits.js';
import { startHttpServer, stopHttpServer } from './httpServer.js';
import { closeContext } from './openContext.js';
import { runCleanupWorker } from './workers/cleanupWorker.js';

interface ServerOptions {
  host: string | undefined;
  port: number;
  /** How long the requests in progress may take after SIGINT or SIGTERM. */
  gracePeriodMs: number;
}

/** Serves `app` and runs cleanup until a signal arrives. Resolves once the server is listening. */
export async function runServer(
  context: AppContext,
  app: Express,
  { host, port, gracePeriodMs }: ServerOptions,
): Promise<void> {
  const server = await startHttpServer(app, { host, port });
  const shutdown = new AbortController();
  const cleanupWorker = runCleanupWorker(
    context,
    LIMITS.cleanupIntervalSec * 1000,
    shutdown.signal,
  );

  async function shutDown(): Promise<void> {
    if (shutdown.signal.aborted) return;
    context.logger.info('Shutting down');
    shutdown.abort();
    // Closing the listener answers the open long polls, which would outlast the grace period.
    await Promise.all([
      stopHttpServer(server, gracePeriodMs),
      context.itemChangeListener.close(),
      cleanupWorker,
    ]);
    await closeContext(context);
    process.exit(0);
  }

  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void shutDown());
  context.logger.info({ address: server.address() }, 'Listening');
}
