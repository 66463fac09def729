import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { getBearerToken, GuestAccess, type SessionRequest } from './auth.decorators';
import { AuthService } from './auth.service';

/** Applies to every route, so a new route is private until it declares otherwise. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly auth: AuthService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const guestAccess = this.reflector.get(GuestAccess, context.getHandler());
    if (guestAccess === 'public') return true;

    const request = context.switchToHttp().getRequest<SessionRequest>();
    const token = getBearerToken(request);
    if (guestAccess === 'optionalSession' && !token) return true;

    request.session = await this.auth.authenticateToken(token);
    return true;
  }
}
