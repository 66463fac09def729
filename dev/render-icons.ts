import { join } from 'node:path';
import sharp, { type ExtendOptions } from 'sharp';

const CIRCLE_MASK = Buffer.from(
  '<svg viewBox="0 0 512 512"><circle cx="256" cy="256" r="256"/></svg>',
);

function getAssetPath(fileName: string): string {
  return join(import.meta.dirname, '../mobile/assets', fileName);
}

function createMargins(sizePx: number): ExtendOptions {
  return { top: sizePx, bottom: sizePx, left: sizePx, right: sizePx };
}

const iconPath = getAssetPath('icon.svg');
const symbolPath = getAssetPath('symbol.svg');

await sharp(iconPath).removeAlpha().toFile(getAssetPath('icon.png'));
await sharp(iconPath)
  .resize(512)
  .composite([{ input: CIRCLE_MASK, blend: 'dest-in' }])
  .toFile(getAssetPath('logo.png'));

// An Android launcher shows the middle two thirds of an adaptive icon.
await sharp(iconPath)
  .resize(684)
  .extend({ ...createMargins(170), extendWith: 'copy' })
  .toFile(getAssetPath('adaptive-icon.png'));
await sharp(symbolPath)
  .resize(480)
  .extend({ ...createMargins(272), background: 'transparent' })
  .toFile(getAssetPath('monochrome-icon.png'));
await sharp(symbolPath).resize(96).toFile(getAssetPath('notification-icon.png'));
