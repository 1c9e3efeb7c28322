import {COLORS} from './tokens';

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('%s colours', colorScheme => {
  it.each([
    ['text-secondary', 'surface-muted'],
    ['primary', 'surface-muted'],
    ['primary', 'primary-soft'],
    ['on-primary', 'primary'],
    ['positive', 'positive-soft'],
    ['warning', 'warning-soft'],
    ['negative', 'negative-soft'],
    ['surface', 'negative'],
    ['on-badge', 'badge'],
    ['on-pin', 'pin'],
  ])('give %s on %s a contrast of at least 4.5', (foreground, background) => {
    const colors = COLORS[colorScheme];

    expect(
      computeContrast(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
