import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

const SOCKET_ERROR_CODE = /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)$/;
/** Connection failure, idle timeout, deadlock, lack of resources, statement timeout and shutdown. */
const TRANSIENT_SQLSTATE = /^(08...|25P03|40P01|53...|57...)$/;
/** `pg` raises these without a code. */
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|^Query read timeout|when trying to connect|is not queryable/;
/** The foreign keys of the columns that hold the caller's user id. */
const CALLER_FOREIGN_KEY = /_(owner|user|author|uploader|reporter)_id_accounts_user_id_fk$/;

function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

function getDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns whether the same statement can succeed later. */
export function isTransientDatabaseError(error: unknown): boolean {
  const driverError = getDriverError(error);
  const code = getErrorCode(driverError);
  return (
    SOCKET_ERROR_CODE.test(code) ||
    TRANSIENT_SQLSTATE.test(code) ||
    (driverError instanceof Error && CONNECTION_ERROR_MESSAGE.test(driverError.message))
  );
}

/** Returns whether a write failed because the caller's account was deleted during the request. */
export function isDeletedAccountError(error: unknown): boolean {
  const driverError = getDriverError(error);
  return (
    driverError instanceof DatabaseError && CALLER_FOREIGN_KEY.test(driverError.constraint ?? '')
  );
}

export function createUnreachableError(cause: unknown): Error {
  // The AggregateError for a host with several addresses has a code and an empty message.
  const reason = cause instanceof Error && cause.message ? cause.message : getErrorCode(cause);
  return new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${reason}`, { cause });
}
