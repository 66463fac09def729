import { HOUR_MS, MINUTE_MS, type RateLimit } from '../common';

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_EMAIL_LENGTH = 254;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 15;
export const SIGN_IN_CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;

export const SIGN_IN_EMAIL_RATE_LIMIT: RateLimit = {
  name: 'sign-in mails an hour per e-mail address',
  maxCount: 5,
  windowMs: HOUR_MS,
};

/** Mobile carriers put many users behind one IP address. */
export const SIGN_IN_IP_RATE_LIMIT: RateLimit = {
  name: 'sign-in mails an hour per IP address',
  maxCount: 100,
  windowMs: HOUR_MS,
};
