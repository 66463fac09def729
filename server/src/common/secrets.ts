import { hash, randomBytes } from 'node:crypto';

const SECRET_BYTE_COUNT = 32;

export function createSecret(): string {
  return randomBytes(SECRET_BYTE_COUNT).toString('base64url');
}

/** A fast hash is sufficient because a secret from `createSecret` has 256 random bits. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
