import { DrizzleQueryError } from 'drizzle-orm';

/** Socket errors, and the SQLSTATE values for connection failure, overload and shutdown. */
const CONNECTION_ERROR_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|08...|53300|57P0.)$/;
/** `pg` raises these without a code. */
const CONNECTION_ERROR_MESSAGE = /^Connection terminated|when trying to connect|is not queryable/;

function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function isConnectionError(error: Error): boolean {
  const driverError = error instanceof DrizzleQueryError ? error.cause : error;
  return (
    CONNECTION_ERROR_CODE.test(getErrorCode(driverError)) ||
    CONNECTION_ERROR_MESSAGE.test(driverError?.message ?? '')
  );
}

export function createUnreachableError(cause: unknown): Error {
  // The AggregateError for a host with several addresses has a code and an empty message.
  const reason = cause instanceof Error && cause.message ? cause.message : getErrorCode(cause);
  return new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${reason}`, { cause });
}
