import { z } from 'zod';
import { createTextSchema, idSchema, timeSchema } from '../common';
import { mediaPathSchema } from '../community';
import { MAX_DISPLAY_NAME_LENGTH, MAX_EMAIL_LENGTH } from './limits';
import { signInCodeSchema } from './signInLink';

export const languageSchema = z.enum(['th', 'en']);
export type Language = z.infer<typeof languageSchema>;

const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());
const displayNameSchema = createTextSchema(1, MAX_DISPLAY_NAME_LENGTH);

export const userSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  language: languageSchema,
  createdAt: timeSchema,
  deleted: z.boolean(),
  /** Returned only to the user who owns the address. */
  email: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const userUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    language: languageSchema,
    avatarUrl: mediaPathSchema.nullable(),
  })
  .partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;

export const signInRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.default('th'),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const signInReceiptSchema = z.object({ requestId: idSchema });
export type SignInReceipt = z.infer<typeof signInReceiptSchema>;

export const signInVerificationSchema = z.object({ requestId: idSchema, code: signInCodeSchema });
export type SignInVerification = z.infer<typeof signInVerificationSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
