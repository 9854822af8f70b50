import { COLORS } from '@/constants/colors';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceRaised'];
const TEXT_COLORS = ['text', 'textMuted', 'accent', 'metText', 'notMetText', 'danger'];
const TINT_BY_TEXT_COLOR = {
  accent: 'accentTint',
  metText: 'metTint',
  notMetText: 'notMetTint',
  danger: 'dangerTint',
};

/** Each pair is a text colour and the layers under it, from the top one down. */
const PAIRS = [
  ...TEXT_COLORS.flatMap((color) => SURFACES.map((surface) => [color, [surface]])),
  ...Object.entries(TINT_BY_TEXT_COLOR).flatMap(([color, tint]) => [
    [color, [tint, 'background']],
    [color, [tint, 'surface']],
    ['text', [tint, 'surface']],
  ]),
  ['textMuted', ['accentTint', 'surface']],
  ['text', ['surfaceSelected']],
  ['onAccent', ['accent']],
  ['onToast', ['toast']],
  ['toastAccent', ['toast']],
];

const parseChannels = (hexColor) => hexColor.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function blendLayers(hexColors) {
  return hexColors.map(parseChannels).reduceRight((bottom, top) => {
    const alpha = top[3] ?? 1;
    return bottom.map((channel, index) => top[index] * alpha + channel * (1 - alpha));
  });
}

/** Returns the relative luminance that WCAG 2 defines. */
function calculateLuminance(hexColors) {
  const [red, green, blue] = blendLayers(hexColors).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(textColor, layerColors) {
  const luminances = [[textColor], layerColors].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('black on white has the reference contrast of 21', () => {
  expect(calculateContrast('#000000', ['#FFFFFF'])).toBeCloseTo(21);
});

describe.each(Object.entries(COLORS))('the %s scheme', (_scheme, colors) => {
  test.each(PAIRS)('%s on %j is legible', (textToken, layerTokens) => {
    const layerColors = layerTokens.map((token) => colors[token]);

    expect(calculateContrast(colors[textToken], layerColors)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
