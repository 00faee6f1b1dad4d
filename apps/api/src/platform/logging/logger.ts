import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';
import { unwrapQueryError } from '../errors/database-errors';

export const LOGGER = Symbol('Logger');

/**
 * Keeps only fields without request data. DrizzleQueryError's message lists the bound parameters,
 * and the properties of driver and body-parser errors hold row values and request bodies.
 */
function serializeError(thrownValue: unknown): object {
  const error = unwrapQueryError(thrownValue);
  if (!(error instanceof Error)) return { message: String(error) };
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, code, message: error.message, stack: error.stack };
}

/** Creates a JSON logger. Pass a caught value under the key `error`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination);
}
