import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

/** Keeps only the code and stack of an error: PostgreSQL errors carry row values in other fields. */
function serializeError(error: unknown): unknown {
  if (!(error instanceof Error)) return undefined;
  const code = 'code' in error ? error.code : undefined;
  return { code, stack: error.stack, cause: serializeError(error.cause) };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
