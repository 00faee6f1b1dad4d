import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

const FOREIGN_KEY_SQLSTATE = '23503';
// Connection exception, insufficient resources, operator intervention, lock timeout.
const UNAVAILABLE_SQLSTATE = /^(08|53|57|55P03)/;
// Disk full, I/O error, read-only transaction.
const WRITE_FAILURE_SQLSTATES = ['53100', '58030', '25006'];
const SOCKET_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// node-postgres gives these errors no code.
const DRIVER_ERROR_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|not queryable/;

export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isConstraintViolation(thrownValue: unknown, constraintName: string): boolean {
  const error = unwrapQueryError(thrownValue);
  return error instanceof DatabaseError && error.constraint === constraintName;
}

export function isForeignKeyViolation(thrownValue: unknown): boolean {
  const error = unwrapQueryError(thrownValue);
  return error instanceof DatabaseError && error.code === FOREIGN_KEY_SQLSTATE;
}

export function isConnectionError(thrownValue: unknown): boolean {
  const error = unwrapQueryError(thrownValue);
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  if (error instanceof DatabaseError) return UNAVAILABLE_SQLSTATE.test(code);
  return SOCKET_ERROR_CODE.test(code) || DRIVER_ERROR_MESSAGE.test(error.message);
}

export function isWriteFailure(thrownValue: unknown): boolean {
  const error = unwrapQueryError(thrownValue);
  return error instanceof DatabaseError && WRITE_FAILURE_SQLSTATES.includes(error.code ?? '');
}
