import type { ErrorCode } from '@dinfa/core';

/** An error whose `code` and `message` are sent to the client. `code` selects the HTTP status. */
export class ApiError extends Error {
  readonly retryAfterS: number | undefined;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: ErrorOptions & { retryAfterS?: number } = {},
  ) {
    super(message, options);
    this.retryAfterS = options.retryAfterS;
  }
}

/** Also used for another user's row, so that the response does not reveal that it exists. */
export function createNotFoundError(entityName: string, id: string): ApiError {
  return new ApiError('not_found', `${entityName} ${id} was not found`);
}
