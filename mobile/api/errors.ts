import type { ErrorCode } from '@dinfa/core';

/** A response in our API's error format. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** No response came from our API. The request may still have been applied. */
export class NetworkError extends Error {}

/** Statuses after which the same request can succeed: 401 after a sign-in, the others later. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns whether the API refused a request for a reason that a retry cannot change. */
export function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns false for a fault in the app itself, which belongs in a crash report. */
export function isRequestError(error: unknown): boolean {
  return error instanceof ApiError || error instanceof NetworkError;
}
