import { colors, tones } from '../theme';

/** Return the RGB channels of hex `layers` composited from the first, which is opaque, upwards. */
function compositeColors(...layers) {
  return layers.reduce(
    (backdrop, layer) => {
      const [red, green, blue, alpha = 1] = layer.match(/\w\w/g).map((byte) => parseInt(byte, 16) / 255);
      return [red, green, blue].map((channel, index) => channel * alpha + backdrop[index] * (1 - alpha));
    },
    [0, 0, 0],
  );
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, ...backgroundLayers) {
  const luminances = [compositeColors(foreground), compositeColors(...backgroundLayers)].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['textPrimary', 'textSecondary', 'textMuted', 'primary', 'warning', 'info', 'dangerText'];

test('white on black has the WCAG maximum ratio of 21', () => {
  expect(getContrastRatio(colors.paper, colors.transparent)).toBeCloseTo(21);
});

describe.each(['background', 'surface', 'surfaceRaised'])('on %s', (surfaceName) => {
  const surface = colors[surfaceName];

  test.each(TEXT_COLORS)('%s text meets AA, also inside a field', (name) => {
    expect(getContrastRatio(colors[name], surface)).toBeGreaterThanOrEqual(4.5);
    expect(getContrastRatio(colors[name], surface, colors.surfaceInset)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.keys(tones))('%s text meets AA on its tint', (name) => {
    expect(getContrastRatio(tones[name].color, surface, tones[name].tint)).toBeGreaterThanOrEqual(4.5);
  });

  test('a field border meets the 3:1 ratio for controls', () => {
    expect(getContrastRatio(colors.inputBorder, surface)).toBeGreaterThanOrEqual(3);
  });
});

test.each([
  ['onPrimary', 'primary'],
  ['textPrimary', 'dangerFill'],
  ['ink', 'paper'],
])('%s meets AA on %s', (textName, fillName) => {
  expect(getContrastRatio(colors[textName], colors[fillName])).toBeGreaterThanOrEqual(4.5);
});
