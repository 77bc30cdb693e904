import { GRADIENTS, PALETTES, TONES } from '../src/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const SURFACES = ['background', 'card', 'inset'];
const TONE_PAIRS = Object.values(TONES).map(({ foreground, background }) => [
  foreground,
  background,
]);
const TEXT_PAIRS = [
  ...TONE_PAIRS,
  ...listPairs(
    ['text', 'textMuted', 'primary', 'info'],
    [...SURFACES, ...TONE_PAIRS.map(([, tint]) => tint)],
  ),
  ...listPairs(['warning', 'danger'], SURFACES),
  ...listPairs(['onPrimary'], ['primary', 'danger']),
  ...listPairs(['onChrome', 'onChromeMuted', 'mint'], ['chrome', ...GRADIENTS.header]),
  ...listPairs(['onHero', 'onHeroMuted', 'mint'], GRADIENTS.hero),
  ['onChrome', 'toast'],
];

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, palette) => {
  const listFailures = (pairs, minContrast) =>
    pairs.filter(
      ([foreground, background]) =>
        getContrast(palette[foreground], palette[background] ?? background) < minContrast,
    );

  test('meets WCAG AA for text', () => {
    expect(listFailures(TEXT_PAIRS, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('meets WCAG AA for field outlines and bracket lines', () => {
    expect(listFailures(listPairs(['outline'], SURFACES), MIN_GRAPHIC_CONTRAST)).toEqual([]);
  });
});
