import { createTint, palettes } from '../../theme/colors';

const MIN_CONTRAST = 4.5;
const STATUS_COLORS = ['good', 'caution', 'error', 'link'];
const TEXT_COLORS = [
  'heading',
  'body',
  'secondary',
  'link',
  'temperature',
  'rain',
  'humidity',
  'particulates',
];

/** Returns the RGB channels of the `#RRGGBB[AA]` colour `color` drawn over `background`. */
function blendColor(color: string, background = [0, 0, 0]) {
  const [red, green, blue, alpha = 255] = color.match(/\w\w/g).map((hex) => parseInt(hex, 16));
  return [red, green, blue].map(
    (channel, index) => (channel * alpha + background[index] * (255 - alpha)) / 255,
  );
}

function calculateLuminance(channels: number[]) {
  const [red, green, blue] = channels.map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(palettes))('%s palette', (_, colors) => {
  function calculateContrast(textColor: string, surfaceColor: string) {
    const surface = blendColor(surfaceColor, blendColor(colors.card));
    const luminances = [blendColor(textColor, surface), surface].map(calculateLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  }

  it.each([
    ['page', [...TEXT_COLORS, ...STATUS_COLORS, 'high', 'low']],
    ['card', [...TEXT_COLORS, ...STATUS_COLORS, 'high', 'low']],
    ['inset', [...TEXT_COLORS, ...STATUS_COLORS, 'high', 'low']],
    ['bar', TEXT_COLORS],
    ['selected', [...TEXT_COLORS, 'good']],
    ['primaryStart', ['onPrimary']],
    ['primaryEnd', ['onPrimary']],
    ['error', ['onPrimary']],
  ])('has readable text on %s', (surface, textColors) => {
    expect(
      textColors.filter((name) => calculateContrast(colors[name], colors[surface]) < MIN_CONTRAST),
    ).toEqual([]);
  });

  it.each(STATUS_COLORS)('has readable %s text on its own tint', (name) => {
    expect(calculateContrast(colors[name], createTint(colors[name]))).toBeGreaterThan(MIN_CONTRAST);
  });
});
