import { applyDecorators, createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiOperation } from '@nestjs/swagger';
import type { FastifyRequest } from 'fastify';
import type { SessionIdentity } from './auth.repository';

export type SessionRequest = FastifyRequest & { session?: SessionIdentity };

/** A route without this metadata requires a session. */
export const GuestAccess = Reflector.createDecorator<'public' | 'optionalSession'>();

/** Opens a route to everyone. The guard does not read the bearer token. */
export function Public(): MethodDecorator {
  return applyDecorators(GuestAccess('public'), ApiOperation({ security: [] }));
}

/** Opens a route to guests, and identifies the caller when a bearer token is sent. */
export function OptionalSession(): MethodDecorator {
  return applyDecorators(GuestAccess('optionalSession'), ApiOperation({ security: [] }));
}

function getSession(context: ExecutionContext): SessionIdentity | undefined {
  return context.switchToHttp().getRequest<SessionRequest>().session;
}

/** The caller's user id. It is null for a guest on an `@OptionalSession()` route. */
export const UserId = createParamDecorator((_, context) => getSession(context)?.userId ?? null);

export const SessionId = createParamDecorator((_, context) => getSession(context)?.id);

export function getBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}
