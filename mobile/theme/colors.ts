const lightColors = {
  page: '#F4EEE3',
  card: '#FFFFFF',
  inset: '#FBF8F3',
  bar: '#FCFAF6F0',
  selected: '#E8F7FD',
  divider: '#0C254717',
  border: '#74879E',
  backdrop: '#091C3D73',
  nightShade: '#0C25470D',

  heading: '#0C2547',
  body: '#1F3354',
  secondary: '#455A74',
  link: '#0E6B93',

  primaryStart: '#0E6B93',
  primaryEnd: '#0A5475',
  onPrimary: '#FFFFFF',

  temperature: '#945C15',
  temperatureLine: '#BD6B12',
  rain: '#125F7F',
  rainBar: '#1C93C4',
  humidity: '#0B6B66',
  particulates: '#6B4E9B',
  high: '#A32F2B',
  low: '#225B92',
  highBar: '#D9871F',
  lowBar: '#2E7BC4',

  good: '#42743A',
  caution: '#7B6700',
  error: '#A32F2B',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  page: '#0A1936',
  card: '#0C2547',
  inset: '#0A1F3D',
  bar: '#121824F0',
  selected: '#FFFFFF1A',
  divider: '#FFFFFF1F',
  border: '#74879E',
  backdrop: '#00000099',
  nightShade: '#00000038',

  heading: '#FFFFFF',
  body: '#E2EBF5E6',
  secondary: '#E2EBF5BF',
  link: '#8FDCF5',

  primaryStart: '#5FA3CE',
  primaryEnd: '#8FDCF5',
  onPrimary: '#0A1936',

  temperature: '#E8A94E',
  temperatureLine: '#E8A94E',
  rain: '#3FC1EF',
  rainBar: '#3FC1EF',
  humidity: '#6FD3C9',
  particulates: '#C3ABEE',
  high: '#E8817D',
  low: '#6FAEE8',
  highBar: '#D9871F',
  lowBar: '#2E7BC4',

  good: '#7BB570',
  caution: '#E8D14E',
  error: '#E8817D',
};

export const palettes: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** The alert banner is dark in both schemes. */
export const alertBannerColors = { gradient: ['#0A1936', '#091C3D'], border: '#8FDCF58C' } as const;

/** Overlays lie on imagery, so their colours are the same in both schemes. */
export const mapColors = {
  casing: '#FFFFFF',
  polygon: '#0E6B93',
  line: '#0E6B93',
  invalidEdge: '#D92D20',
  fill: '#3FC1EF40',
  marker: '#0E6B93',
  selectedMarker: '#D9871F',
};

/** Returns an opaque `#RRGGBB` colour at 12% opacity, as a fill behind text of that colour. */
export function createTint(color: string): string {
  return `${color}1F`;
}
