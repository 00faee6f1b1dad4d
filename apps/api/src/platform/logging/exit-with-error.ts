import { isConnectionError, unwrapQueryError } from '../errors/database-errors';

/** Ends a program that failed to start, with a message for the operator. */
export function exitWithError(thrownValue: unknown): never {
  const error = unwrapQueryError(thrownValue);
  if (isConnectionError(error)) console.error('Cannot connect to PostgreSQL at DATABASE_URL.');
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
