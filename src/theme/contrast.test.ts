import { darkTheme, getContentColor, lightTheme } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const SURFACES = ['background', 'surface', 'surfaceMuted'];
const TONES = Object.keys(lightTheme.tones);

/** Returns the WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('measures a contrast of 21 between black and white', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, theme) => {
  const { colors, tones } = theme;
  const surfacePairs = ['text', 'textSecondary', ...TONES].flatMap((color) =>
    SURFACES.map((surface) => [color, surface]),
  );

  it.each([
    ...surfacePairs,
    ['text', 'surfaceSelected'],
    ['onPrimary', 'primary'],
    ['onPrimaryContainer', 'primaryContainer'],
    ['onInverseSurface', 'inverseSurface'],
    ['onGradient', 'gradientMiddle'],
    ['onGradient', 'gradientEnd'],
    ['gradientEnd', 'onGradient'],
    ['onPaper', 'paper'],
    ['onMediaBackground', 'mediaBackground'],
  ])('has readable %s text on %s', (color, background) => {
    expect(getContrast(getContentColor(theme, color), colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(TONES)('has readable onContainer text on the %s container', (tone) => {
    expect(getContrast(tones[tone].onContainer, tones[tone].container)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(TONES)('has readable onSolid text on solid %s', (tone) => {
    expect(getContrast(tones[tone].onSolid, tones[tone].solid)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['text', 'textSecondary'])('has readable %s text on the neutral container', (color) => {
    expect(getContrast(colors[color], tones.neutral.container)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(SURFACES)('has a visible checkbox border on %s', (surface) => {
    expect(getContrast(colors.borderStrong, colors[surface])).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});
