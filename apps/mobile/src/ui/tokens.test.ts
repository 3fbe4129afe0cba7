import { DARK_COLORS, LIGHT_COLORS, type ColorName } from './tokens.ts';

/** Relative luminance as WCAG 2.2 defines it. `color` is `#RRGGBB`. */
function calculateLuminance(color: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors: [string, string]) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background] as const),
  );
}

const TEXT_PAIRS = [
  ...createPairs(
    ['text', 'textSecondary', 'success', 'warning', 'danger'],
    ['background', 'surface', 'surfaceMuted'],
  ),
  ...createPairs(
    ['onToolbar', 'onToolbarSecondary', 'dangerOnToolbar', 'accent'],
    ['toolbar', 'toolbarMuted'],
  ),
  ...createPairs(['success'], ['successSurface']),
  ...createPairs(['warning'], ['warningSurface']),
  ...createPairs(['danger'], ['dangerSurface']),
  ...createPairs(['onAccent'], ['accent']),
  ...createPairs(['background'], ['text']),
];

const GRAPHIC_PAIRS = createPairs(['inputBorder', 'location'], ['background', 'surface']);

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s scheme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('text in %s on %s has a contrast of 4.5', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GRAPHIC_PAIRS)('a shape in %s on %s has a contrast of 3', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});
