import { z } from 'zod';

/** 32 random bytes in base64url. */
export const signInCodeSchema = z.string().regex(/^[\w-]{43}$/, 'must be 43 base64url characters');

/** Returns the code in a pasted sign-in link, also one that a mail service has wrapped. */
export function findSignInCode(pastedText: string): string | null {
  const candidate = /code(?:=|%3D)([\w-]+)/i.exec(pastedText)?.[1] ?? pastedText.trim();
  return signInCodeSchema.safeParse(candidate).data ?? null;
}
