import { DAY_MS, HOUR_MS, MINUTE_MS, type RateLimit } from '../common';

export const MAX_STATION_NAME_LENGTH = 60;
export const MAX_DEVICE_COUNT = 8;
export const MAX_DEVICE_NAME_LENGTH = 60;
export const MAX_DEVICE_TYPE_LENGTH = 40;
export const MAX_INGEST_READING_COUNT = 1000;

export const MAX_COMMAND_DURATION_MINUTES = 24 * 60;
export const ON_COMMAND_LIFETIME_MINUTES = 10;
export const ON_COMMAND_LIFETIME_MS = ON_COMMAND_LIFETIME_MINUTES * MINUTE_MS;

export const LINK_ACCOUNT_RATE_LIMIT: RateLimit = {
  name: 'failed station links an hour per account',
  maxCount: 5,
  windowMs: HOUR_MS,
};

export const LINK_SERIAL_RATE_LIMIT: RateLimit = {
  name: 'failed station links a day per serial',
  maxCount: 20,
  windowMs: DAY_MS,
};
