import { PALETTES, type ColorName } from './colors';
import { TONES } from './tones';

const MIN_CONTRAST_RATIO = 4.5;
const SURFACES: ColorName[] = ['background', 'card', 'muted', 'primaryTint'];
const TEXT_COLORS: ColorName[] = ['foreground', 'secondary', 'primaryText'];
const COLOR_PAIRS: { fill: ColorName; content: ColorName }[] = [
  ...Object.values(TONES),
  ...SURFACES.flatMap((fill) => TEXT_COLORS.map((content) => ({ fill, content }))),
  { fill: 'toast', content: 'toastAction' },
  { fill: 'staleHeroStart', content: 'white' },
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors: string[]) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(PALETTES))(
  '%s text colours meet the WCAG AA contrast',
  (_scheme, colors) => {
    const failingPairs = COLOR_PAIRS.filter(
      ({ fill, content }) =>
        calculateContrastRatio(colors[fill], colors[content]) < MIN_CONTRAST_RATIO,
    );

    expect(failingPairs).toEqual([]);
  },
);
