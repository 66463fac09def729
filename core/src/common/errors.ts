import { z } from 'zod';

/** Every stable API error code with its HTTP status. The app translates the code. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  invalid_image: 400,
  unauthorized: 401,
  invalid_sign_in_code: 401,
  purchase_required: 403,
  not_found: 404,
  already_linked: 409,
  foreign_receipt: 409,
  payload_too_large: 413,
  image_too_large: 413,
  invalid_polygon: 422,
  plot_limit_reached: 422,
  invalid_measurement: 422,
  unknown_photo: 422,
  own_content: 422,
  invalid_pairing_code: 422,
  device_limit_reached: 422,
  device_not_receiving: 422,
  invalid_receipt: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** `code` is any string, because an installed app can be older than the server. */
export const errorBodySchema = z.object({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERROR_STATUSES, code);
}
