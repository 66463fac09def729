import { access, constants, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createPairingUrl, type StationPairing } from '@dinfa/core';
import QRCode from 'qrcode';

/** Returns a 90 × 40 mm SVG with the QR code and the same values as text. */
async function renderLabel(pairing: StationPairing): Promise<string> {
  const qrCode = await QRCode.toString(createPairingUrl(pairing), {
    type: 'svg',
    errorCorrectionLevel: 'Q',
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="90mm" height="40mm" viewBox="0 0 90 40">
  <rect width="90" height="40" fill="white"/>
  <svg width="40" height="40">${qrCode}</svg>
  <g font-family="sans-serif" font-size="2.8">
    <text x="41" y="9" font-size="5" font-weight="bold">Dinfa ดินฟ้า</text>
    <text x="41" y="16">หมายเลขเครื่อง / Serial</text>
    <text x="41" y="29">รหัสจับคู่ / Pairing code</text>
  </g>
  <g font-family="monospace" font-size="6" font-weight="bold">
    <text x="41" y="22.5">${pairing.serial}</text>
    <text x="41" y="35.5">${pairing.pairingCode}</text>
  </g>
</svg>
`;
}

/** Creates `labelDirectory` if it is missing, and throws if it is not writable. */
export async function prepareLabelDirectory(labelDirectory: string): Promise<void> {
  await mkdir(labelDirectory, { recursive: true });
  await access(labelDirectory, constants.W_OK);
}

/** Writes `<serial>.svg`. Only the file's owner can read it, as it holds the pairing code. */
export async function writeLabel(labelDirectory: string, pairing: StationPairing): Promise<void> {
  const path = join(labelDirectory, `${pairing.serial}.svg`);
  await writeFile(path, await renderLabel(pairing), { mode: 0o600 });
}
