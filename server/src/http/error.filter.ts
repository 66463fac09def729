import { ERROR_STATUSES, MAX_JSON_BODY_BYTES, MEGABYTE, type ErrorBody } from '@dinfa/core';
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import type { Logger } from '../common/logger';
import { isDeletedAccountError, isTransientDatabaseError } from '../database/errors';
import { ApiError } from './api-error';

/** Returns the status that Nest or Fastify attached to `error`. */
function getFrameworkStatus(error: Error): number {
  if (error instanceof HttpException) return error.getStatus();
  return 'statusCode' in error && typeof error.statusCode === 'number' ? error.statusCode : 500;
}

function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  const status = getFrameworkStatus(error);
  if (status === 404) return new ApiError('not_found', 'No route matches the method and path');
  if (status === 413) {
    const limitMb = MAX_JSON_BODY_BYTES / MEGABYTE;
    return new ApiError('payload_too_large', `The request body must be at most ${limitMb} MB`);
  }
  if (status < 500) return new ApiError('invalid_input', error.message);
  if (isDeletedAccountError(error)) return new ApiError('unauthorized', 'The account was deleted');
  if (isTransientDatabaseError(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  return new ApiError('internal_error', 'Internal server error');
}

/** Sends every failure as `{ code, message }`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly logger: Logger) {}

  catch(error: Error, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const { code, message, retryAfterS } = toApiError(error);
    const status = ERROR_STATUSES[code];
    if (status >= 500) {
      this.logger.error({ error, route: reply.request.routeOptions.url }, 'request failed');
    }
    if (retryAfterS !== undefined) reply.header('retry-after', retryAfterS);
    reply
      .status(status)
      .type('application/json')
      .header('cache-control', 'no-store')
      .send({ code, message } satisfies ErrorBody);
  }
}
