import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { AppError } from '../../core/errors.js';
import type { ProcessedMedia } from '../../core/mediaProcessor.js';
import type { RemuxRequest } from './videos.js';
import type { DecodedImage, TaskResult } from './worker.js';

const TASK_TIMEOUT_MS = 120_000;
const REMUX_IDLE_TIMEOUT_MS = 60_000;

export interface WorkerPool {
  decodeHeic(filePath: string): Promise<DecodedImage>;
  remuxVideo(request: RemuxRequest): Promise<ProcessedMedia>;
}

function isResourceLimitError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    error.name === 'AbortError' || ('code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY')
  );
}

function createTaskRunner<Input, Value>(
  name: keyof WorkerPool,
  workerUrl: URL,
  options: { maxThreads: number; idleTimeout: number },
): (input: Input) => Promise<Value> {
  const pool = new Piscina<Input, TaskResult<Value>>({
    ...options,
    filename: workerUrl.href,
    name,
    minThreads: 0,
    // A small young generation is collected often, which frees packet buffers as a remux proceeds.
    resourceLimits: { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 3 },
  });
  // An error in a thread without a task concerns no upload, and the pool replaces the thread.
  pool.on('error', () => undefined);
  // Tasks queue here and not in the pool, so that waiting does not count toward their timeout.
  const limitConcurrency = pLimit(options.maxThreads);

  return async (input) => {
    const result = await limitConcurrency(() =>
      pool.run(input, { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) }),
    ).catch((error: unknown) => {
      if (!isResourceLimitError(error)) throw error;
      throw new AppError('corrupt_file', 'file exceeds the time or memory limit of its parser');
    });
    if ('value' in result) return result.value;
    if ('refusal' in result) throw new AppError(result.refusal.code, result.refusal.message);
    throw Object.assign(new Error(result.systemError.message), result.systemError);
  };
}

/**
 * Runs the parsers that are written in JavaScript and WebAssembly off the event loop. A file that
 * makes one of them loop or allocate without end costs a worker thread, not the server.
 */
export function createWorkerPool(workerUrl: URL, maxThreads: number): WorkerPool {
  return {
    // WebAssembly memory never shrinks, so only ending the thread returns it.
    decodeHeic: createTaskRunner('decodeHeic', workerUrl, { maxThreads: 1, idleTimeout: 0 }),
    remuxVideo: createTaskRunner('remuxVideo', workerUrl, {
      maxThreads,
      idleTimeout: REMUX_IDLE_TIMEOUT_MS,
    }),
  };
}
