import { DARK_COLORS, LIGHT_COLORS } from './theme';

const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'primary', 'danger', 'success'].flatMap((text) => [
    [text, 'card'],
    [text, 'background'],
  ]),
  ['primary', 'primaryTint'],
  ['onPrimary', 'primary'],
  ['onBrand', 'brand'],
  ['onBrand', 'record'],
];

// WCAG 2.2, "relative luminance" and "contrast ratio".
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries({ light: LIGHT_COLORS, dark: DARK_COLORS }))('the %s theme', (scheme, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5', (text, fill) => {
    expect(calculateContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(colors.tones))('the %s tone has a contrast of 4.5', (name, { text, fill }) => {
    expect(calculateContrast(text, fill)).toBeGreaterThanOrEqual(4.5);
  });
});
