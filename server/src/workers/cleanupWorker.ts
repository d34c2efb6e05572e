import { setTimeout as sleep } from 'node:timers/promises';

import type { AppContext } from '../core/context.js';
import { runCleanup } from '../services/cleanup.js';

/** Runs cleanup now and `intervalMs` after each run. Resolves once `signal` has stopped it. */
export async function runCleanupWorker(
  context: AppContext,
  intervalMs: number,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await runCleanup(context, signal).catch((err: unknown) =>
      context.logger.error({ err }, 'Cleanup failed; the next run retries it'),
    );
    // The sleep rejects only when it is aborted.
    await sleep(intervalMs, undefined, { signal }).catch(() => undefined);
  }
}
