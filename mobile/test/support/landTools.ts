import { typeText } from './app';

export async function typePond({ lengthM, widthM, depthM, slopeRatio }) {
  await typeText('Top length (m)', String(lengthM));
  await typeText('Top width (m)', String(widthM));
  await typeText('Depth (m)', String(depthM));
  await typeText('Side slope', String(slopeRatio));
}
