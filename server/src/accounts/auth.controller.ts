import {
  sessionSchema,
  signInCodeSchema,
  signInReceiptSchema,
  signInRequestSchema,
  signInVerificationSchema,
  type Session,
  type SignInReceipt,
  type SignInRequest,
  type SignInVerification,
} from '@dinfa/core';
import { Body, Controller, Get, Header, HttpCode, Ip, Post, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { Public, SessionId } from './auth.decorators';
import { AuthService } from './auth.service';
import { renderSignInPage } from './sign-in-page';

const linkQuerySchema = z.object({ code: signInCodeSchema });

@Controller('auth')
export class AuthController {
  constructor(private readonly auth: AuthService) {}

  @Post('request')
  @Public()
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: signInReceiptSchema })
  requestSignIn(
    @Body({ schema: signInRequestSchema }) request: SignInRequest,
    @Ip() clientIp: string,
  ): Promise<SignInReceipt> {
    return this.auth.requestSignIn(request, clientIp);
  }

  /** Consumes nothing, because mail scanners open links. */
  @Get('link')
  @Public()
  @Header('content-type', 'text/html; charset=utf-8')
  @Header('cache-control', 'no-store')
  getLinkPage(@Query({ schema: linkQuerySchema }) { code }: { code: string }): string {
    return renderSignInPage(code);
  }

  @Post('verify')
  @Public()
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: sessionSchema })
  verifySignIn(
    @Body({ schema: signInVerificationSchema }) verification: SignInVerification,
  ): Promise<Session> {
    return this.auth.verifySignIn(verification);
  }

  @Post('sign-out')
  @HttpCode(204)
  signOut(@SessionId() sessionId: string): Promise<void> {
    return this.auth.endSession(sessionId);
  }
}
