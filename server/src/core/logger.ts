import { DrizzleQueryError } from 'drizzle-orm';
import {
  destination as createDestination,
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';

export type { Logger };

// One write for many lines. Pino flushes the rest at exit.
const BUFFERED_OUTPUT = { sync: false, minLength: 8192, periodicFlush: 100 };

/**
 * Copies known fields only. Drizzle puts the query parameters in its message, PostgreSQL puts row
 * values in `detail`, and a body parser error carries the raw request body.
 */
export function serializeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError)
    return { ...serializeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error as `logger.error({ err }, 'message')`; without a message pino copies the error's. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    { level, serializers: { err: serializeError } },
    destination ?? createDestination(BUFFERED_OUTPUT),
  );
}
