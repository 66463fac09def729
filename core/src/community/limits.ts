import { HOUR_MS, MEGABYTE, type RateLimit } from '../common';

export const MAX_POST_TEXT_LENGTH = 1000;
export const MAX_POST_PHOTO_COUNT = 4;
export const MAX_LOCATION_LABEL_LENGTH = 60;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_REPORT_REASON_LENGTH = 500;
export const MAX_FEED_RADIUS_KM = 200;
export const FEED_RADII_KM = [10, 50, MAX_FEED_RADIUS_KM] as const;

/** 0.01° is about 1 km, which identifies a village but not a house. */
export const POST_LOCATION_DECIMAL_COUNT = 2;

/** This many different reporters hide a post or a comment. */
export const HIDING_REPORTER_COUNT = 3;

export const MAX_PHOTO_BYTES = 10 * MEGABYTE;
export const MAX_PHOTO_MEGAPIXELS = 40;
export const MAX_PHOTO_EDGE_PX = 1600;
export const MAX_AVATAR_EDGE_PX = 320;
export const PHOTO_JPEG_QUALITY = 0.8;

function defineHourlyLimit(pluralNoun: string): RateLimit {
  return { name: `${pluralNoun} an hour per account`, maxCount: 300, windowMs: HOUR_MS };
}

export const POST_RATE_LIMIT = defineHourlyLimit('posts');
export const COMMENT_RATE_LIMIT = defineHourlyLimit('comments');
export const REPORT_RATE_LIMIT = defineHourlyLimit('reports');
export const UPLOAD_RATE_LIMIT = defineHourlyLimit('uploads');
