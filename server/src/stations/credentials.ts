import { randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { PAIRING_CODE_LENGTH, STATION_SERIAL_LENGTH, type StationPairing } from '@dinfa/core';
import { createSecret, hashSecret } from '../common/secrets';

/** Omits 0, 1, I, L and O, which people confuse on a label. */
const SERIAL_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const DIGITS = '0123456789';
const HASH_BYTE_COUNT = 32;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

export interface StationCredentials extends StationPairing {
  secret: string;
}

export interface HashedCredentials {
  serial: string;
  pairingCodeHash: string;
  secretHash: string;
}

function createRandomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function createSerial(): string {
  return createRandomText(SERIAL_ALPHABET, STATION_SERIAL_LENGTH);
}

export function createCredentials(serial: string): StationCredentials {
  const pairingCode = createRandomText(DIGITS, PAIRING_CODE_LENGTH);
  return { serial, pairingCode, secret: createSecret() };
}

/** A pairing code has only 20 bits, so it gets a slow hash, salted with the serial. */
export async function hashPairingCode({ serial, pairingCode }: StationPairing): Promise<string> {
  return (await deriveKey(pairingCode, serial, HASH_BYTE_COUNT)).toString('base64url');
}

export async function hashCredentials(credentials: StationCredentials): Promise<HashedCredentials> {
  return {
    serial: credentials.serial,
    pairingCodeHash: await hashPairingCode(credentials),
    secretHash: hashSecret(credentials.secret),
  };
}
