import { randomInt, randomUUID } from 'node:crypto';
import {
  addMilliseconds,
  SIGN_IN_CODE_LIFETIME_MS,
  SIGN_IN_EMAIL_RATE_LIMIT,
  SIGN_IN_IP_RATE_LIMIT,
  type Language,
  type Session,
  type SignInReceipt,
  type SignInRequest,
  type SignInVerification,
} from '@dinfa/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { createSecret, hashSecret } from '../common/secrets';
import { Settings } from '../common/settings';
import { ApiError } from '../http/api-error';
import { JobsService } from '../jobs/jobs.service';
import { RateLimitsService } from '../rate-limits/rate-limits.service';
import { AccountsService } from './accounts.service';
import { AuthRepository, type SessionIdentity } from './auth.repository';
import { Mailer } from './mailer';
import { createSignInMail } from './sign-in-mail';

const DISPLAY_NAME_PREFIXES: Record<Language, string> = { th: 'เกษตรกร', en: 'Grower' };

/** Display names are public, so the first one takes nothing from the e-mail address. */
function createDisplayName(language: Language): string {
  return `${DISPLAY_NAME_PREFIXES[language]} ${randomInt(1000, 10_000)}`;
}

@Injectable()
export class AuthService implements OnModuleInit {
  constructor(
    private readonly repository: AuthRepository,
    private readonly accounts: AccountsService,
    private readonly rateLimits: RateLimitsService,
    private readonly mailer: Mailer,
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.scheduleJob('delete_expired_sign_in_requests', '25 * * * *', (scheduledAt) =>
      this.repository.deleteExpiredRequests(scheduledAt),
    );
  }

  /** Does not read accounts, so neither the response nor its timing reveals whether one exists. */
  async requestSignIn(request: SignInRequest, clientIp: string): Promise<SignInReceipt> {
    await this.rateLimits.consumeQuota(SIGN_IN_IP_RATE_LIMIT, clientIp);
    await this.rateLimits.consumeQuota(SIGN_IN_EMAIL_RATE_LIMIT, request.email);

    const requestId = randomUUID();
    const code = createSecret();
    await this.repository.insertRequest({
      ...request,
      id: requestId,
      codeHash: hashSecret(code),
      expiresAt: addMilliseconds(this.clock.getNow(), SIGN_IN_CODE_LIFETIME_MS),
    });

    const link = `${this.settings.publicUrl}/auth/link?code=${code}`;
    try {
      await this.mailer.sendMail(createSignInMail(request, link));
    } catch (cause) {
      await this.rateLimits.refundQuota(SIGN_IN_EMAIL_RATE_LIMIT, request.email);
      throw new ApiError('service_unavailable', 'The sign-in mail could not be sent', { cause });
    }
    return { requestId };
  }

  async verifySignIn({ requestId, code }: SignInVerification): Promise<Session> {
    const token = createSecret();
    const userId = await this.repository.redeemRequest({
      requestId,
      codeHash: hashSecret(code),
      tokenHash: hashSecret(token),
      now: this.clock.getNow(),
      createDisplayName,
    });
    if (!userId) {
      throw new ApiError(
        'invalid_sign_in_code',
        'code is expired, already used or not issued for requestId',
      );
    }
    return { token, user: await this.accounts.getUser(userId) };
  }

  async authenticateToken(token: string | undefined): Promise<SessionIdentity> {
    const session = token ? await this.repository.findSession(hashSecret(token)) : undefined;
    if (!session) throw new ApiError('unauthorized', 'The bearer token is missing or invalid');
    return session;
  }

  endSession(sessionId: string): Promise<void> {
    return this.repository.deleteSession(sessionId);
  }
}
