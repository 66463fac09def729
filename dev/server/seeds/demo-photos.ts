import sharp from 'sharp';
import { sampleNoise } from '../noise';

const WIDTH = 1200;
const HEIGHT = 900;
const HORIZON_Y = 430;

const PALETTES = {
  seedlings: {
    sky: '#5DAEE0',
    haze: '#E4F4F4',
    cloud: '#FFFFFF',
    hills: '#7FA8A0',
    ground: '#8FB7A6',
    crop: '#3F9435',
  },
  ripeRice: {
    sky: '#6BB2DD',
    haze: '#FCEBC4',
    cloud: '#FFF8E8',
    hills: '#93A58A',
    ground: '#B98A2B',
    crop: '#EBC457',
  },
  storm: {
    sky: '#2C3A4F',
    haze: '#A9B5BA',
    cloud: '#55647A',
    hills: '#566E6E',
    ground: '#3C6436',
    crop: '#5F9444',
  },
  sunrise: {
    sky: '#8E9CCB',
    haze: '#FFC98A',
    cloud: '#FFE2CC',
    hills: '#8D8497',
    ground: '#7A4E32',
    crop: '#5C9A3E',
  },
};
export type DemoScene = keyof typeof PALETTES;

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawCloud(index: number, seed: number): string {
  const x = sampleNoise(index, seed) * WIDTH;
  const y = 40 + sampleNoise(index, seed + 1) * 220;
  return `<ellipse cx="${x}" cy="${y}" rx="${90 + index * 12}" ry="${24 + index * 2}"/>`;
}

function drawTree(index: number, seed: number): string {
  const radius = 10 + sampleNoise(index * 0.7, seed + 2) ** 2 * 34;
  return `<circle cx="${index * 22}" cy="${HORIZON_Y - radius / 3}" r="${radius}"/>`;
}

/** Draws one row of plants, larger the closer it is. */
function drawCropRow(rowIndex: number, seed: number): string {
  const scale = 0.12 + (rowIndex / 14) ** 2;
  const y = HORIZON_Y - 36 + scale * 460;
  const plantCount = Math.ceil(WIDTH / (scale * 130)) + 2;
  return repeatShape(plantCount, (index) => {
    const x = WIDTH / 2 + (index - Math.floor(plantCount / 2)) * scale * 130;
    const angleDeg = sampleNoise(index + rowIndex * 97, seed) * 24 - 12;
    return `<path transform="translate(${x} ${y}) scale(${scale}) rotate(${angleDeg})" d="M0 0Q-8-50-44-72M0 0Q-4-60-20-98M0 0Q2-60 8-108M0 0Q8-56 30-92M0 0Q14-44 48-62"/>`;
  });
}

/** Draws a field as a JPEG. `seed` varies the clouds, hills and trees. */
export function drawDemoPhoto(scene: DemoScene, seed: number): Promise<Buffer> {
  const { sky, haze, cloud, hills, ground, crop } = PALETTES[scene];
  const ridge = repeatShape(
    61,
    (index) => `L${index * 20} ${HORIZON_Y - 30 - sampleNoise(index / 14, seed + 3) * 110}`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky}"/><stop offset="1" stop-color="${haze}"/></linearGradient>
    <filter id="blur" y="-50%" height="200%"><feGaussianBlur stdDeviation="12"/></filter>
    <rect width="${WIDTH}" height="${HORIZON_Y}" fill="url(#sky)"/>
    <g fill="${cloud}" opacity="0.8" filter="url(#blur)">${repeatShape(8, (index) => drawCloud(index, seed))}</g>
    <path d="M0 ${HORIZON_Y}${ridge}V${HORIZON_Y}" fill="${hills}"/>
    <g fill="#2F5A3A">${repeatShape(56, (index) => drawTree(index, seed))}</g>
    <rect y="${HORIZON_Y}" width="${WIDTH}" height="${HEIGHT}" fill="${ground}"/>
    <g fill="none" stroke="${crop}" stroke-width="7" stroke-linecap="round">${repeatShape(16, (index) => drawCropRow(index, seed))}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
