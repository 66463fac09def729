import { z } from 'zod';
import { normalizeDigits } from '../common';

export const STATION_SERIAL_LENGTH = 12;
export const PAIRING_CODE_LENGTH = 6;

const PAIRING_URL = /^dinfa:\/\/stations\/link\?serial=(\w+)&pairingCode=(\w+)$/;

/** People type a code in groups, in either letter case and sometimes with Thai digits. */
function normalizeCode(text: string): string {
  return normalizeDigits(text).replace(/[\s-]/g, '').toUpperCase();
}

export const stationSerialSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(
    new RegExp(`^[A-Z0-9]{${STATION_SERIAL_LENGTH}}$`),
    `must be ${STATION_SERIAL_LENGTH} letters or digits`,
  );

const pairingCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(new RegExp(`^[0-9]{${PAIRING_CODE_LENGTH}}$`), `must be ${PAIRING_CODE_LENGTH} digits`);

export const stationPairingSchema = z.object({
  serial: stationSerialSchema,
  pairingCode: pairingCodeSchema,
});
export type StationPairing = z.infer<typeof stationPairingSchema>;

/** Returns the text of a label's QR code. It is an app link, so a camera app can open it too. */
export function createPairingUrl({ serial, pairingCode }: StationPairing): string {
  return `dinfa://stations/link?serial=${serial}&pairingCode=${pairingCode}`;
}

/** Returns null when `qrText` is not from a station label. */
export function parsePairingUrl(qrText: string): StationPairing | null {
  const [, serial, pairingCode] = PAIRING_URL.exec(qrText) ?? [];
  return stationPairingSchema.safeParse({ serial, pairingCode }).data ?? null;
}
