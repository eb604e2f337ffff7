import { darkColors, lightColors, toneColors, type ColorName } from './colors';

const MINIMUM_CONTRAST = 4.5;

const textPairs: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['text', 'surface'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['textMuted', 'primaryTint'],
  ['primary', 'background'],
  ['primary', 'surface'],
  ['danger', 'surface'],
  ['onPrimary', 'primary'],
  ['onHeader', 'headerBackground'],
  ['onCall', 'callControl'],
  ['onCall', 'hangUp'],
  ...Object.values(toneColors).map(
    ({ foreground, background }): [ColorName, ColorName] => [
      foreground,
      background,
    ],
  ),
];

/** WCAG's relative luminance of a #RRGGBB color. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test.each(textPairs)('%s is readable on %s', (foreground, background) => {
    expect(
      getContrast(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
  });
});
