import { join } from 'node:path';
import sharp from 'sharp';

const ASSETS_DIRECTORY = join(import.meta.dirname, '../mobile/assets');
const SOURCE_PATH = join(ASSETS_DIRECTORY, 'icon.svg');
const CIRCLE_MASK = Buffer.from(
  '<svg viewBox="0 0 512 512"><circle cx="256" cy="256" r="256"/></svg>',
);

await sharp(SOURCE_PATH).removeAlpha().toFile(join(ASSETS_DIRECTORY, 'icon.png'));
await sharp(SOURCE_PATH)
  .resize(512)
  .composite([{ input: CIRCLE_MASK, blend: 'dest-in' }])
  .toFile(join(ASSETS_DIRECTORY, 'logo.png'));
