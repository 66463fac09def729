import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Level, type LevelWithSilent } from 'pino';

/** Writes JSON lines. Pass an exception as the `error` field. */
export abstract class Logger {
  abstract isLevelEnabled(level: Level): boolean;
  abstract debug(fields: object, message: string): void;
  abstract info(fields: object, message: string): void;
  abstract warn(fields: object, message: string): void;
  abstract error(fields: object, message: string): void;
}

function serializeError(error: unknown): unknown {
  if (!(error instanceof Error)) return error;
  const cause = serializeError(error.cause);
  // The message and stack of a DrizzleQueryError hold bound parameters, which are user data.
  if (error instanceof DrizzleQueryError) return { query: error.query, cause };
  return { message: error.message, stack: error.stack, cause };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
