import { DrizzleQueryError } from 'drizzle-orm';
import {
  destination as createDestination,
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';

/** Drizzle's message lists the query parameters and PostgreSQL's `detail` quotes row values, so both are dropped. */
export function serializeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  if (error instanceof Error) {
    return {
      type: error.name,
      message: error.message,
      code: 'code' in error ? error.code : undefined,
      stack: error.stack,
    };
  }
  return { message: String(error) };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Standard output, written in batches so that a request costs no system call of its own. pino flushes it at exit. */
export function createBufferedDestination(): DestinationStream {
  return createDestination({ sync: false, minLength: 8192, periodicFlush: 200 });
}
